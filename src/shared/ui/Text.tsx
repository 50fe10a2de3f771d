import {Text as NativeText, StyleSheet, type TextProps as NativeTextProps} from 'react-native';
import {removeGreekAccents} from '@/shared/i18n/greekAccents';
import type {ColorName} from '@/shared/theme/palette';
import {useTheme} from '@/shared/theme/theme';
import {FONTS, TEXT_VARIANTS} from '@/shared/theme/tokens';

type TextVariant = keyof typeof TEXT_VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the three small variants, else to `textPrimary`. */
  color?: ColorName;
  weight?: keyof typeof FONTS;
  align?: 'left' | 'center' | 'right';
}

const SMALL_VARIANTS: TextVariant[] = ['secondary', 'caption', 'label'];

export function Text({variant = 'body', color, weight, align, style, children, ...props}: TextProps) {
  const {colors} = useTheme();
  const defaultColor = SMALL_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary';
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        {color: colors[color ?? defaultColor], textAlign: align},
        weight && {fontFamily: FONTS[weight]},
        style,
      ]}>
      {variant === 'label' && typeof children === 'string' ? removeGreekAccents(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({text: {flexShrink: 1, fontVariant: ['tabular-nums']}});
