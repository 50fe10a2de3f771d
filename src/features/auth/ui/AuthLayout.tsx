import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';
import {createThemedStyles, useTheme} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Logo} from '@/shared/ui/Logo';
import {SheetBackground} from '@/shared/ui/SheetParts';
import {Text} from '@/shared/ui/Text';

const ROAD_PATH = 'M130 26H68C36 26 24 44 24 76v16c0 32 16 44 40 46s40 12 40 46V1000';
// Below this window height, the full brand would push the last buttons off the screen.
const MIN_FULL_BRAND_HEIGHT = 760;

/** The brand above a sheet that holds a form. */
export function AuthLayout({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_FULL_BRAND_HEIGHT;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, {paddingTop: insets.top}]}>
      <StatusBar barStyle="light-content" />
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <View aria-hidden style={styles.road}>
            <Svg width={128} height={1000}>
              <Path d={ROAD_PATH} fill="none" stroke={colors.onBrand} strokeOpacity={0.08} strokeWidth={44} />
              <Path
                d={ROAD_PATH}
                fill="none"
                stroke={colors.accent}
                strokeWidth={3}
                strokeDasharray="14 14"
              />
            </Svg>
          </View>
          <View style={[styles.identity, isCompact && styles.compactIdentity]}>
            <Logo size={isCompact ? 52 : 72} />
            <Text
              role="heading"
              variant={isCompact ? 'figure' : 'display'}
              color="onBrand"
              allowFontScaling={false}>
              {t('common.appName')}
            </Text>
          </View>
          {!isCompact && (
            <Text variant="heading" weight="regular" color="onHeaderSecondary">
              {t('auth.tagline')}
            </Text>
          )}
        </View>
        <View style={[styles.sheet, {paddingBottom: insets.bottom + 4}]}>
          <SheetBackground style={StyleSheet.absoluteFill} />
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.headerBackground},
  content: {flexGrow: 1},
  brand: {
    flexGrow: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    marginBottom: -RADII.sheet,
    paddingTop: 24,
    paddingLeft: 24,
    paddingRight: 104,
    paddingBottom: 24 + RADII.sheet,
  },
  road: {position: 'absolute', top: 0, right: 0},
  identity: {gap: 16},
  compactIdentity: {flexDirection: 'row', alignItems: 'center'},
  sheet: {gap: 12, padding: 24},
}));
