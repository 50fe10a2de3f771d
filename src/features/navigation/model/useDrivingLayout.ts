import {useState} from 'react';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import type {MapPadding} from '@/shared/map/mapTypes';

export const OVERLAY_MARGIN = 10;
const MAX_PANEL_WIDTH = 380;
/** The hazard lane and the map buttons, one above the other. */
const MIN_STACKED_HEIGHT = 440;

/** Ignores the height of 0 that a view reports while its screen is covered. */
function useMeasuredHeight(initialHeight: number): [number, (height: number) => void] {
  const [height, setHeight] = useState(initialHeight);
  return [
    height,
    measuredHeight => setHeight(previousHeight => Math.round(measuredHeight) || previousHeight),
  ];
}

/** In landscape, the banner and the sheet share a panel to the left of the map. */
export function useDrivingLayout() {
  const {width, height} = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useMeasuredHeight(98);
  const [sheetHeight, setSheetHeight] = useMeasuredHeight(128);

  const isLandscape = width > height;
  const panelWidth = Math.min(MAX_PANEL_WIDTH, width / 2);
  const bannerTop = Math.max(insets.top, OVERLAY_MARGIN);
  const mapPadding: MapPadding = isLandscape
    ? {...insets, left: insets.left + OVERLAY_MARGIN + panelWidth}
    : {top: bannerTop + bannerHeight, bottom: sheetHeight, left: 0, right: 0};
  const panelFrame = {left: insets.left + OVERLAY_MARGIN, width: panelWidth};

  return {
    mapPadding,
    bannerFrame: {
      top: bannerTop,
      ...(isLandscape ? panelFrame : {left: OVERLAY_MARGIN, right: OVERLAY_MARGIN}),
    },
    sheetFrame: isLandscape ? panelFrame : {left: 0, right: 0},
    expandedSheetHeight: height - (isLandscape ? bannerTop : mapPadding.top + OVERLAY_MARGIN),
    isCompact: height - mapPadding.top - mapPadding.bottom < MIN_STACKED_HEIGHT,
    sheetHeight,
    setBannerHeight,
    setSheetHeight,
  };
}
