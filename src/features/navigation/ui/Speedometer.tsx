import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {ProhibitionDisc, SIGN_COLORS, SIGN_SIZE, SignText} from '@/entities/hazard/ui/SignParts';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII, SIZES} from '@/shared/theme/tokens';
import {Column, Row} from '@/shared/ui/Layout';
import {selectSpeed} from '../model/selectors';
import {useGuidanceSelector} from '../model/useGuidanceSelector';
import {DrivingText} from './DrivingText';
import {getFloatingStyle} from './floatingStyle';

const UNKNOWN_SPEED = '–';

const SpeedLimitSign = memo(function SpeedLimitSign({limitKmh}: {limitKmh: number}) {
  const {t} = useTranslation();
  const size = SIZES.drivingTouchTarget;
  return (
    <View accessible role="img" aria-label={t('navigation.speedLimit', {limit: limitKmh})}>
      <Svg width={size} height={size} viewBox={`0 0 ${SIGN_SIZE} ${SIGN_SIZE}`}>
        <ProhibitionDisc />
        <SignText text={String(limitKmh)} fontSize={limitKmh < 100 ? 22 : 17} />
      </Svg>
    </View>
  );
});

export function Speedometer() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {speedKmh, limitKmh, isSpeeding} = useGuidanceSelector(selectSpeed);

  return (
    <Row gap={0} style={[styles.speedometer, isSpeeding && styles.speeding]}>
      {limitKmh !== null && <SpeedLimitSign limitKmh={limitKmh} />}
      <Column
        accessible
        align="center"
        justify="center"
        style={[styles.speed, limitKmh !== null && styles.besideSign]}>
        <DrivingText variant="figure" color={isSpeeding ? 'onBrand' : 'textPrimary'} style={styles.figure}>
          {speedKmh ?? UNKNOWN_SPEED}
        </DrivingText>
        <DrivingText variant="caption" color={isSpeeding ? 'onBrand' : 'textSecondary'}>
          {isSpeeding ? t('navigation.speeding') : t('unitSymbols.kilometersPerHour')}
        </DrivingText>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  speedometer: {...getFloatingStyle(colors), padding: 3, borderRadius: RADII.pill},
  speeding: {borderColor: SIGN_COLORS.white, backgroundColor: SIGN_COLORS.red},
  speed: {minWidth: SIZES.drivingTouchTarget, minHeight: SIZES.drivingTouchTarget},
  besideSign: {paddingLeft: 6, paddingRight: 12},
  figure: {lineHeight: 30},
}));
