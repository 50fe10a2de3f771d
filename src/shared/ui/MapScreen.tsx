import BottomSheet, {BottomSheetScrollView, useBottomSheet} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {useMemo, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {createThemedStyles, useTheme} from '@/shared/theme/theme';
import {RADII, SIZES} from '@/shared/theme/tokens';
import {IconButton} from './IconButton';
import {ScreenFooter} from './Screen';
import {SheetBackground, SheetHandle} from './SheetParts';

const BACK_BUTTON_SIZE = 48;
const EXPANDED_SHEET_PERCENT = 85;

interface MapScreenProps {
  title: string;
  /** `padding` is the part of the map that the status bar and the sheet cover. */
  renderMap: (padding: {top: number; bottom: number; left: number; right: number}) => ReactNode;
  /** Height of the collapsed sheet, relative to the area above the footer. */
  sheetHeightPercent: number;
  footer?: ReactNode;
  isUsedWhileDriving?: boolean;
  /** For a list that scrolls and drags by itself. Only the handle then moves the sheet. */
  hasContentGestures?: boolean;
  /** Without `hasContentGestures`: a `MapSheetContent`, or a list from @gorhom/bottom-sheet. */
  children: ReactNode;
}

/** Limits `children` to the visible part of the sheet, whose content always has the expanded height. */
function SheetViewport({collapsedPercent, children}: PropsWithChildren<{collapsedPercent: number}>) {
  const {animatedIndex} = useBottomSheet();
  const style = useAnimatedStyle(() => {
    const sheetPercent = interpolate(
      animatedIndex.get(),
      [0, 1],
      [collapsedPercent, EXPANDED_SHEET_PERCENT],
      'clamp',
    );
    return {height: `${(100 * sheetPercent) / EXPANDED_SHEET_PERCENT}%`};
  });
  return <Animated.View style={style}>{children}</Animated.View>;
}

/** A map above a sheet that can be dragged over it. */
export function MapScreen({
  title,
  renderMap,
  sheetHeightPercent,
  footer,
  isUsedWhileDriving,
  hasContentGestures,
  children,
}: MapScreenProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const backButtonSize = isUsedWhileDriving ? SIZES.drivingTouchTarget : BACK_BUTTON_SIZE;
  const snapPoints = useMemo(
    () => [`${sheetHeightPercent}%`, `${EXPANDED_SHEET_PERCENT}%`],
    [sheetHeightPercent],
  );

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      <View style={styles.screen}>
        <View style={{height: `${100 - sheetHeightPercent}%`}}>
          <View style={styles.map}>
            {renderMap({top: insets.top, bottom: RADII.sheet, left: backButtonSize, right: 0})}
          </View>
        </View>
        <View style={[styles.backButton, {top: insets.top + 8}]}>
          <IconButton
            variant="floating"
            size={backButtonSize}
            icon={ArrowLeft}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        </View>
        <BottomSheet
          accessible={false}
          accessibilityLabel={title}
          animateOnMount={false}
          enableDynamicSizing={false}
          enableContentPanningGesture={!hasContentGestures}
          snapPoints={snapPoints}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}>
          {hasContentGestures ? (
            <SheetViewport collapsedPercent={sheetHeightPercent}>{children}</SheetViewport>
          ) : (
            children
          )}
        </BottomSheet>
      </View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

export function MapSheetContent({children}: PropsWithChildren) {
  return (
    <BottomSheetScrollView contentContainerStyle={useStyles().sheetContent}>{children}</BottomSheetScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.cardBackground},
  // Extends behind the sheet's rounded corners.
  map: {flex: 1, marginBottom: -RADII.sheet},
  backButton: {position: 'absolute', left: 16},
  sheetContent: {gap: 12, paddingHorizontal: 16, paddingBottom: 16},
}));
