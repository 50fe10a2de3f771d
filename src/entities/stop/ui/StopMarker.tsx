import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import Fuel from 'lucide-react-native/icons/fuel';
import X from 'lucide-react-native/icons/x';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Flag from 'lucide-react-native/icons/flag';
import {StyleSheet, View} from 'react-native';
import type {StopKind, StopStatus} from '@domain/stop';
import {TONES} from '@/shared/theme/palette';
import {useTheme} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

const KIND_ICONS: Record<StopKind, LucideIcon> = {
  pickup: ArrowUp,
  delivery: ArrowDown,
  fuel: Fuel,
  break: Coffee,
  waypoint: Flag,
};

interface StopMarkerProps {
  kind: StopKind;
  /** One-based position on the route. Without it, the marker shows the icon of `kind`. */
  stopNumber?: number;
  status?: StopStatus;
}

function getAppearance({kind, stopNumber, status}: StopMarkerProps) {
  if (status === 'done') return {...TONES.success, icon: Check};
  if (status === 'failed') return {...TONES.danger, icon: X};
  return {
    foreground: 'onBrand',
    background: kind === 'pickup' ? 'navy' : 'brand',
    icon: stopNumber === undefined ? KIND_ICONS[kind] : null,
  } as const;
}

export function StopMarker(props: StopMarkerProps) {
  const {colors} = useTheme();
  const {foreground, background, icon} = getAppearance(props);
  return (
    <View
      style={[
        styles.marker,
        props.kind === 'pickup' && styles.pickup,
        {backgroundColor: colors[background]},
      ]}>
      {icon ? (
        <Icon icon={icon} color={foreground} size={16} strokeWidth={2.5} />
      ) : (
        <Text variant="caption" weight="bold" color={foreground} allowFontScaling={false}>
          {props.stopNumber}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill},
  pickup: {borderRadius: 8},
});
