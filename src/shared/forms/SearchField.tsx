import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, TextInput, type TextInputProps} from 'react-native';
import {createThemedStyles, useTheme} from '@/shared/theme/theme';
import {FONTS, RADII, SIZES} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/Layout';
import {FieldButton} from './FieldButton';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'maxLength'> {
  /** Also the placeholder. */
  label: string;
  value: string;
  isLoading?: boolean;
  onChangeText: (text: string) => void;
}

/** The search input of a screen's header. */
export function SearchField({label, isLoading, ...inputProps}: SearchFieldProps) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const styles = useStyles();

  return (
    <Row gap={12} style={styles.box}>
      {isLoading ? <ActivityIndicator color={colors.brandText} /> : <Icon icon={Search} size={20} />}
      <TextInput
        {...inputProps}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <FieldButton icon={X} label={t('common.clearSearch')} onPress={() => inputProps.onChangeText('')} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.inputBorder,
    backgroundColor: colors.cardBackground,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.input,
    padding: 0,
    color: colors.textPrimary,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
}));
