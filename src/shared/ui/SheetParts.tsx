import {View, type ViewProps} from 'react-native';
import {createThemedStyles} from '@/shared/theme/theme';
import {FLOATING_SHADOW, RADII} from '@/shared/theme/tokens';

// These replace the default parts of @gorhom/bottom-sheet, whose accessibility labels are always English.

export function SheetBackground({style}: Pick<ViewProps, 'style'>) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(colors => ({
  background: {
    // The side borders lie outside the screen.
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.floatingBorder,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.cardBackground,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginVertical: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.floatingBorder,
  },
}));
