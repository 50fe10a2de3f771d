import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {isAnswerComplete, type AnswerLine} from '@domain/chat';
import {createThemedStyles, useTheme} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {Divider} from '@/shared/ui/Divider';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';

function ProseLine({kind, text}: AnswerLine) {
  const styles = useStyles();
  if (kind === 'paragraph') return <Text selectable>{text}</Text>;
  if (kind === 'title') {
    return (
      <Text role="heading" variant="heading">
        {text}
      </Text>
    );
  }
  if (kind !== 'point') return null;
  return (
    <Row align="flex-start">
      <View style={styles.bullet} />
      <Text selectable>{text}</Text>
    </Row>
  );
}

export function AnswerCard({lines, isStreaming}: {lines: AnswerLine[]; isStreaming: boolean}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const sources = lines.filter(line => line.kind === 'source');
  // The server's note comes last, so an answer in progress or a stopped one has none.
  const note = lines.find(line => line.kind === 'note')?.text ?? t('assistant.legalNote');

  if (lines.length === 0) {
    return (
      <Card role="status" style={[styles.card, styles.waitingCard]}>
        <ActivityIndicator color={colors.brandText} />
        <Text color="textSecondary">{t('assistant.preparing')}</Text>
      </Card>
    );
  }

  return (
    <Card aria-busy={isStreaming} style={styles.card}>
      <Column gap={8}>
        {lines.map((line, index) => (
          <ProseLine key={index} {...line} />
        ))}
      </Column>
      {isStreaming && <ActivityIndicator color={colors.brandText} style={styles.spinner} />}
      {!isStreaming && !isAnswerComplete(lines) && (
        <Text variant="secondary" weight="medium" color="warning">
          {t('assistant.incomplete')}
        </Text>
      )}
      {sources.length > 0 && (
        <Row wrap>
          {sources.map(({text}, index) => (
            <Chip key={index} tone="brand" icon={Scale} label={text} />
          ))}
        </Row>
      )}
      <Divider />
      <Row>
        <Icon icon={Info} size={16} />
        <Text variant="caption" weight="regular">
          {note}
        </Text>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {borderTopLeftRadius: 8},
  waitingCard: {flexDirection: 'row', alignSelf: 'flex-start', maxWidth: '100%'},
  spinner: {alignSelf: 'flex-start'},
  bullet: {
    width: 6,
    height: 6,
    marginTop: 8,
    marginHorizontal: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.brandText,
  },
}));
