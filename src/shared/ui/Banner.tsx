import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {StyleSheet} from 'react-native';
import {TONES, type Tone} from '@/shared/theme/palette';
import {useTheme} from '@/shared/theme/theme';
import {RADII, SIZES} from '@/shared/theme/tokens';
import {Icon} from './Icon';
import {Column, Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface BannerProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: LucideIcon;
  action?: {label: string; onPress: () => void};
  /** Spans the screen directly below the header. */
  isFullWidth?: boolean;
}

export function Banner({tone, message, title, icon = CircleAlert, action, isFullWidth}: BannerProps) {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <Row
      role="alert"
      gap={12}
      style={[styles.banner, !isFullWidth && styles.rounded, {backgroundColor: colors[background]}]}>
      <Icon icon={icon} color={foreground} size={20} />
      <Column grow style={styles.text}>
        {title ? (
          <Text weight="bold" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" weight={title ? 'regular' : 'medium'} color={foreground}>
          {message}
        </Text>
      </Column>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="secondary" weight="bold" align="right" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: 16},
  rounded: {borderRadius: RADII.input},
  text: {paddingVertical: 12},
  action: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '40%',
  },
});
