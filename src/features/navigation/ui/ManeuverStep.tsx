import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Maneuver} from '@domain/directions';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useIsShortWindow} from '@/shared/lib/useIsShortWindow';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Column, Row} from '@/shared/ui/Layout';
import {getManeuverText} from '../model/maneuverText';
import {selectDistanceM, selectStep} from '../model/selectors';
import {useGuidanceSelector} from '../model/useGuidanceSelector';
import {DrivingText} from './DrivingText';
import {LaneGuide} from './LaneGuide';
import {ManeuverArrow} from './ManeuverArrow';

function ManeuverDistance({offsetM}: {offsetM: number}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const distanceM = useGuidanceSelector(snapshot => selectDistanceM(snapshot, offsetM));
  const fractionDigitCount = distanceM < 10_000 ? 1 : 0;
  const [value, unit] =
    distanceM < 1000
      ? [formatNumber(distanceM), t('unitSymbols.meter')]
      : [formatNumber(distanceM / 1000, fractionDigitCount, fractionDigitCount), t('unitSymbols.kilometer')];

  return (
    <DrivingText variant="display" color="onBrand">
      {value}
      <DrivingText variant="title" color="onBrand">{` ${unit}`}</DrivingText>
    </DrivingText>
  );
}

function RoadName({maneuver, siteName}: {maneuver: Maneuver; siteName: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isArrival = maneuver.type === 'arrive';
  const roadRef = isArrival ? undefined : maneuver.roadRefs[0];
  const name = isArrival ? siteName : maneuver.signDestinations.join(', ') || maneuver.roadName;

  return (
    <Row>
      {roadRef ? (
        <View style={styles.shield}>
          <DrivingText weight="bold" color="onBrand" numberOfLines={1}>
            {roadRef}
          </DrivingText>
        </View>
      ) : null}
      {name || !roadRef ? (
        <DrivingText weight="medium" color="onBrand" numberOfLines={2} style={styles.roadName}>
          {name ?? getManeuverText(t, maneuver)}
        </DrivingText>
      ) : null}
    </Row>
  );
}

export function ManeuverStep({siteName}: {siteName: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const step = useGuidanceSelector(selectStep);
  if (!step) return null;

  const {maneuver, followingManeuver, hasLanes, isAtStop} = step;
  const exitNumber = maneuver.type === 'roundabout' ? maneuver.roundaboutExit : maneuver.exitNumber;
  return (
    <>
      <Row gap={12} style={styles.step}>
        <ManeuverArrow maneuver={maneuver} size={isShortWindow ? 56 : 68} />
        <Column grow>
          <Row wrap gap={0} justify="space-between">
            {isAtStop ? (
              <DrivingText variant="figure" color="onBrand">
                {t('navigation.atStop')}
              </DrivingText>
            ) : (
              <ManeuverDistance offsetM={maneuver.offsetM} />
            )}
            {exitNumber !== null && (
              <View style={styles.exit}>
                <DrivingText weight="bold" color="navy">
                  {t('navigation.exit', {number: exitNumber})}
                </DrivingText>
              </View>
            )}
          </Row>
          <RoadName maneuver={maneuver} siteName={siteName} />
        </Column>
      </Row>
      {(hasLanes || followingManeuver) && (
        <Row justify="flex-end" style={styles.strip}>
          <View style={styles.stripShade} />
          {hasLanes && <LaneGuide lanes={maneuver.lanes} />}
          {followingManeuver && (
            <Row gap={6}>
              <DrivingText weight="medium" color="onBrand">
                {t('navigation.then')}
              </DrivingText>
              <ManeuverArrow maneuver={followingManeuver} size={30} />
            </Row>
          )}
        </Row>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  step: {paddingHorizontal: 16, paddingTop: 8, paddingBottom: 12},
  roadName: {fontSize: 20, lineHeight: 26},
  exit: {
    marginVertical: 4,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.onBrand,
  },
  shield: {
    maxWidth: '50%',
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: colors.brand,
  },
  strip: {minHeight: 44, paddingHorizontal: 16},
  stripShade: {
    position: 'absolute',
    inset: 0,
    borderBottomLeftRadius: RADII.sectionCard,
    borderBottomRightRadius: RADII.sectionCard,
    backgroundColor: colors.backdrop,
    opacity: 0.3,
  },
}));
