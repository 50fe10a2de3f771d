import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {TONES, type Tone} from '@/shared/theme/palette';
import {useTheme} from '@/shared/theme/theme';
import {RADII, SIZES} from '@/shared/theme/tokens';
import {Icon} from './Icon';
import {Column, Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** The action moves below the text when it would leave less than this. */
const MIN_TEXT_WIDTH = 190;

interface BannerProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: LucideIcon;
  action?: {label: string; onPress: () => void};
  /** Spans the screen directly below the header. */
  isFullWidth?: boolean;
}

export function Banner({tone, message, title, icon, action, isFullWidth}: BannerProps) {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const {foreground, background} = TONES[tone];
  const defaultIcon = tone === 'brand' ? Info : CircleAlert;
  return (
    <Row
      role="alert"
      gap={12}
      style={[styles.banner, !isFullWidth && styles.rounded, {backgroundColor: colors[background]}]}>
      <Icon icon={icon ?? defaultIcon} color={foreground} size={20} />
      <Row grow wrap style={styles.content}>
        <Column style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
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
            <Text variant="secondary" weight="bold" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: 16},
  rounded: {borderRadius: RADII.input},
  content: {paddingVertical: 12},
  text: {flexGrow: 1, flexShrink: 1},
  actionLabel: {textDecorationLine: 'underline'},
  action: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    marginVertical: -12,
  },
});
