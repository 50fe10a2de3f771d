import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';
import {createThemedStyles, useTheme} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/Layout';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Text} from '@/shared/ui/Text';

const SWEEP_DURATION_MS = 1600;

function ScanLine() {
  const offsetPercent = useSharedValue(0);
  useEffect(() => {
    offsetPercent.set(withRepeat(withTiming(100, {duration: SWEEP_DURATION_MS}), -1, true));
  }, [offsetPercent]);
  const positionStyle = useAnimatedStyle(() => ({top: `${offsetPercent.get()}%`}));
  return <Animated.View style={[useStyles().scanLine, positionStyle]} />;
}

export function ScanProgress({photoUri, uploadedFraction}: {photoUri: string; uploadedFraction: number}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const isUploaded = uploadedFraction >= 1;
  const spinner = (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.brandText} style={styles.spinner} />
  );

  return (
    <>
      <View aria-hidden style={styles.frame}>
        <Image source={{uri: photoUri}} resizeMode="contain" resizeMethod="resize" style={styles.photo} />
        {isUploaded && <ScanLine />}
      </View>
      <Card>
        <Row gap={12}>
          {isUploaded ? <Icon icon={CircleCheck} color="success" /> : spinner}
          <Column grow gap={8}>
            <Text weight="medium">{t('invoiceScan.sending')}</Text>
            <ProgressBar
              label={t('invoiceScan.sending')}
              fraction={uploadedFraction}
              color={isUploaded ? 'success' : 'brand'}
            />
          </Column>
        </Row>
        <Row gap={12}>
          {isUploaded ? spinner : <Icon icon={CircleDashed} color="textSecondary" />}
          <Column grow>
            <Text weight="medium">{t('invoiceScan.reading')}</Text>
            <Text variant="secondary">{t('invoiceScan.readingHint')}</Text>
          </Column>
        </Row>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flex: 1,
    minHeight: 200,
    padding: 16,
    overflow: 'hidden',
    borderRadius: RADII.sectionCard,
    backgroundColor: colors.headerBackground,
  },
  photo: {flex: 1},
  scanLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 3,
    backgroundColor: colors.accent,
    boxShadow: `0 0 20px 6px ${colors.accent}80`,
  },
  spinner: {width: 24, height: 24},
}));
