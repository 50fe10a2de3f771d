import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {SIZES} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {Touchable} from '@/shared/ui/Touchable';

/** An icon button at the end of a field. Its touch target extends over the field's padding. */
export function FieldButton({icon, label, onPress}: {icon: LucideIcon; label: string; onPress: () => void}) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    marginHorizontal: -12,
  },
});
