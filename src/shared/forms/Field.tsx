import type {LucideIcon} from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII, SIZES} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';

export interface FieldProps {
  label: string;
  icon?: LucideIcon;
  hint?: string;
  error?: string;
  /** Marks a value that the user must check. */
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The label, border and message that every kind of input shares. */
export function Field({
  label,
  icon,
  hint,
  error,
  isHighlighted,
  style,
  isFocused,
  children,
}: FieldProps & {isFocused?: boolean; children: ReactNode}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Column gap={4} style={style}>
      <Text variant="caption">{label}</Text>
      <Row
        gap={10}
        style={[
          styles.box,
          isHighlighted && styles.highlighted,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}>
        {icon && <Icon icon={icon} size={20} />}
        {children}
        {isHighlighted && (
          <View accessible role="img" aria-label={t('common.needsReview')}>
            <Icon icon={TriangleAlert} color="warning" size={18} />
          </View>
        )}
      </Row>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" weight="regular">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

// An inset shadow thickens the border without changing the layout.
const emphasizeBorder = (color: string) => ({borderColor: color, boxShadow: `inset 0 0 0 1px ${color}`});

const useStyles = createThemedStyles(colors => ({
  box: {
    minHeight: SIZES.input,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.inputBorder,
    backgroundColor: colors.cardBackground,
  },
  highlighted: {...emphasizeBorder(colors.warning), backgroundColor: colors.warningBackground},
  focused: emphasizeBorder(colors.brandText),
  invalid: emphasizeBorder(colors.danger),
}));
