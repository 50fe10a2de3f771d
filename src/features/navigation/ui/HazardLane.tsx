import Bed from 'lucide-react-native/icons/bed';
import Coffee from 'lucide-react-native/icons/coffee';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import type {Hazard} from '@domain/directions';
import {useHazardText} from '@/entities/hazard/model/useHazardText';
import {HazardSign} from '@/entities/hazard/ui/HazardSign';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {createThemedStyles} from '@/shared/theme/theme';
import {IconTile} from '@/shared/ui/IconTile';
import {Column} from '@/shared/ui/Layout';
import {selectDistanceM, selectDueBreak, selectHazards} from '../model/selectors';
import {useGuidanceSelector} from '../model/useGuidanceSelector';
import {DrivingText} from './DrivingText';
import {getFloatingStyle} from './floatingStyle';

const ITEM_COUNT = 3;
const URGENT_BREAK_MIN = 30;

function LaneItem({label, caption, children}: PropsWithChildren<{label: string; caption: string}>) {
  return (
    <Column accessible role="img" aria-label={label} align="center" gap={2}>
      {children}
      <DrivingText variant="caption" weight="bold" color="textPrimary">
        {caption}
      </DrivingText>
    </Column>
  );
}

/** Takes the sign as `children`, so that a new distance does not draw it again. */
function HazardItem({hazard, children}: PropsWithChildren<{hazard: Hazard}>) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const getHazardText = useHazardText();
  const distance = formatDistance(
    useGuidanceSelector(snapshot => selectDistanceM(snapshot, hazard.offsetM)) / 1000,
  );
  return (
    <LaneItem label={t('navigation.hazardIn', {hazard: getHazardText(hazard), distance})} caption={distance}>
      {children}
    </LaneItem>
  );
}

/** The nearest item is at the bottom, as on the map; in a horizontal lane it is first. */
export function HazardLane({isHorizontal}: {isHorizontal: boolean}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDuration} = useFormatters();
  const dueBreak = useGuidanceSelector(selectDueBreak);
  const hazards = useGuidanceSelector(snapshot =>
    selectHazards(snapshot, dueBreak ? ITEM_COUNT - 1 : ITEM_COUNT),
  );
  if (!dueBreak && hazards.length === 0) return null;

  return (
    <Column gap={8} style={[styles.lane, isHorizontal && styles.horizontal]}>
      {hazards.map((hazard, index) => (
        <HazardItem key={index} hazard={hazard}>
          <HazardSign hazard={hazard} size={44} />
        </HazardItem>
      ))}
      {dueBreak && (
        <LaneItem
          label={t(`navigation.breakIn.${dueBreak.kind}`, {duration: formatDuration(dueBreak.remainingMin)})}
          caption={formatDuration(dueBreak.remainingMin)}>
          <IconTile
            icon={dueBreak.kind === 'break' ? Coffee : Bed}
            tone={dueBreak.remainingMin <= URGENT_BREAK_MIN ? 'danger' : 'brand'}
          />
        </LaneItem>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  lane: {...getFloatingStyle(colors), flexDirection: 'column-reverse', padding: 8, borderRadius: 20},
  horizontal: {flexDirection: 'row', paddingBottom: 4},
}));
