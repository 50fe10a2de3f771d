import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {createThemedStyles, useTheme} from '@/shared/theme/theme';
import {FONTS} from '@/shared/theme/tokens';
import {Text} from '@/shared/ui/Text';
import {Field, type FieldProps} from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  unit?: string;
  trailing?: ReactNode;
  inputStyle?: TextInputProps['style'];
}

export function TextField({
  label,
  icon,
  hint,
  error,
  isHighlighted,
  style,
  unit,
  trailing,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field {...{label, icon, hint, error, isHighlighted, style, isFocused}}>
      <TextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
      />
      {unit ? (
        <Text color="textSecondary" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
      {trailing}
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 12,
    color: colors.textPrimary,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: {minHeight: 88, verticalAlign: 'top'},
  unit: {flexShrink: 0},
}));
