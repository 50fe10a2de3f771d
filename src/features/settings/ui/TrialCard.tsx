import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {TRIAL_DAY_COUNT} from '@domain/account';
import {useMember} from '@/entities/user/model/member';
import {useTrial} from '@/entities/user/model/useTrial';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/IconTile';
import {Column, Row} from '@/shared/ui/Layout';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Text} from '@/shared/ui/Text';

const ICON_TILES = {
  trial: {icon: Hourglass, tone: 'brand'},
  active: {icon: BadgeCheck, tone: 'success'},
  expired: {icon: Lock, tone: 'danger'},
} as const;

export function TrialCard() {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {team} = useMember();
  const {state, endsAt, remainingDayCount, isEndingSoon} = useTrial();
  const {icon, tone} = ICON_TILES[state];
  const isRunning = state === 'trial';
  const stateText = t(`trial.states.${state}`);
  const remainingText = t('trial.daysLeft', {count: remainingDayCount});

  return (
    <Card>
      <Row gap={12}>
        <Column grow>
          <Text variant="label">{isRunning ? stateText : team.name}</Text>
          <Text variant="figure">{isRunning ? remainingText : stateText}</Text>
        </Column>
        <IconTile icon={icon} tone={isEndingSoon ? 'warning' : tone} />
      </Row>
      {isRunning && (
        <ProgressBar
          label={remainingText}
          fraction={remainingDayCount / TRIAL_DAY_COUNT}
          color={isEndingSoon ? 'accent' : 'brand'}
        />
      )}
      <Text variant="secondary">{t(`trial.descriptions.${state}`, {date: formatDate(endsAt)})}</Text>
    </Card>
  );
}
