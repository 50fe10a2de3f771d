import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';
import {isAnswerComplete, parseAnswerLines} from '@domain/chat';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII, SIZES} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {ErrorBanner} from '@/shared/ui/ErrorState';
import {Icon} from '@/shared/ui/Icon';
import {Column} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

interface FollowUpsProps {
  answer: string;
  error: unknown;
  onAsk: (question: string) => void;
  onRetry: () => void;
}

/** The actions after the latest answer: a retry, or the questions that it suggests. */
export function FollowUps({answer, error, onAsk, onRetry}: FollowUpsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const lines = parseAnswerLines(answer);
  if (error) return <ErrorBanner error={error} onRetry={onRetry} />;
  if (!isAnswerComplete(lines))
    return (
      <Button isCompact variant="secondary" icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
    );

  const suggestions = lines.filter(line => line.kind === 'suggestion');
  return (
    <Column gap={8} align="flex-start">
      {suggestions.map(({text}, index) => (
        <Touchable key={index} onPress={() => onAsk(text)} style={styles.suggestion}>
          <Icon icon={CornerDownRight} color="brandText" size={18} />
          <Text variant="secondary" weight="medium" color="brandText">
            {text}
          </Text>
        </Touchable>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingLeft: 12,
    paddingRight: 16,
    paddingVertical: 8,
    borderRadius: RADII.button,
    backgroundColor: colors.brandBackground,
  },
}));
