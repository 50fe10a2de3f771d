import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import type {BanConflict} from '@domain/banConflicts';
import type {Directions} from '@domain/directions';
import {DrivingBanBanner} from '@/entities/toll/ui/DrivingBanBanner';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Banner} from '@/shared/ui/Banner';
import {BanConflictBanner} from './BanConflictBanner';

// A smaller distance is the normal one between a building and its street.
const MIN_REPORTED_SHORTFALL_M = 100;
// Lower, because the vehicle has to drive this distance.
const MIN_REPORTED_START_GAP_M = 50;

interface DirectionsNoticesProps {
  directions: Directions;
  /** The name of the stop at the end of each leg; undefined for a stop that needs no notice any more. */
  stopNames: readonly (string | undefined)[];
  /** The vehicle has left the start, which then needs no notice any more. */
  hasDeparted?: boolean;
  /** Replaces `directions.drivingBans` when the times differ from those that `directions` was calculated for. */
  banConflicts?: readonly BanConflict[] | null;
}

/** Warns of truck bans, and of a start or stops that the legal road does not reach. */
export function DirectionsNotices({
  directions,
  stopNames,
  hasDeparted,
  banConflicts,
}: DirectionsNoticesProps) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  // A stored plan can have drivingBans without the timedBans from which to project them.
  const projectedBans = directions.timedBans && banConflicts;
  return (
    <>
      {projectedBans
        ? projectedBans.map((conflict, index) => <BanConflictBanner key={index} conflict={conflict} />)
        : directions.drivingBans.map((ban, index) => <DrivingBanBanner key={index} ban={ban} />)}
      {!hasDeparted && directions.startGapM >= MIN_REPORTED_START_GAP_M && (
        <Banner
          tone="warning"
          icon={MapPinOff}
          message={t('routeNotices.startGap', {distance: formatDistance(directions.startGapM / 1000)})}
        />
      )}
      {directions.legs.map(({shortfallM}, index) => {
        const name = stopNames[index];
        if (shortfallM < MIN_REPORTED_SHORTFALL_M || name === undefined) return null;
        return (
          <Banner
            key={index}
            tone="warning"
            icon={MapPinOff}
            message={t('routeNotices.shortfall', {name, distance: formatDistance(shortfallM / 1000)})}
          />
        );
      })}
    </>
  );
}
