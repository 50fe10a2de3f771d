import type {LucideIcon} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {EmailCodePurpose} from '@domain/emailCode';
import {FormScreen, type FormScreenProps} from '@/shared/forms/FormScreen';
import {useIsShortWindow} from '@/shared/lib/useIsShortWindow';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/IconTile';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';

const STEP_NUMBERS = [1, 2, 3] as const;

interface StepScreenProps extends Pick<FormScreenProps, 'form' | 'submitLabel' | 'children'> {
  purpose: EmailCodePurpose;
  stepNumber: (typeof STEP_NUMBERS)[number];
  icon: LucideIcon;
  heading: string;
  message: string;
}

/** One step of a sign-up or a password reset. */
export function StepScreen({
  purpose,
  stepNumber,
  icon,
  heading,
  message,
  children,
  ...formProps
}: StepScreenProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  // The first field must stay above the keyboard.
  const isCompact = useIsShortWindow();
  const progress = (
    <Row aria-hidden>
      {STEP_NUMBERS.map(number => (
        <View key={number} style={[styles.segment, number <= stepNumber && styles.reachedSegment]} />
      ))}
    </Row>
  );

  return (
    <FormScreen {...formProps} title={t(`auth.titles.${purpose}`)} headerContent={progress}>
      <Card>
        <Row gap={12}>
          {!isCompact && <IconTile icon={icon} />}
          <Column grow>
            <Text variant="label">{t('auth.step', {number: stepNumber, total: STEP_NUMBERS.length})}</Text>
            <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
              {heading}
            </Text>
          </Column>
        </Row>
        <Text variant={isCompact ? 'secondary' : 'body'} color="textSecondary">
          {message}
        </Text>
        {children}
      </Card>
    </FormScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  segment: {flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: colors.headerChipBackground},
  reachedSegment: {backgroundColor: colors.accent},
}));
