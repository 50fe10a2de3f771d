import type {ViewStyle} from 'react-native';
import type {Palette} from '@/shared/theme/palette';
import {FLOATING_SHADOW} from '@/shared/theme/tokens';

/** The surface of an instrument over the map. Touches pass through it. */
export function getFloatingStyle(colors: Palette): ViewStyle {
  return {
    pointerEvents: 'none',
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.cardBackground,
    boxShadow: FLOATING_SHADOW,
  };
}
