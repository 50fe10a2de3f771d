import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {LOCALES, type Locale} from '@domain/locale';
import {LANGUAGE_NAMES} from '@/shared/i18n/languageNames';
import {useLocale} from '@/shared/i18n/useLocale';
import {usePreferences} from '@/shared/preferences/preferencesStore';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII, SIZES} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/Layout';
import {Sheet} from '@/shared/ui/Sheet';
import {Text} from '@/shared/ui/Text';
import {useToast} from '@/shared/ui/ToastProvider';
import {Touchable} from '@/shared/ui/Touchable';

function listLocalesByName(): Locale[] {
  const collator = new Intl.Collator('en');
  return [...LOCALES].sort((first, second) =>
    collator.compare(LANGUAGE_NAMES[first], LANGUAGE_NAMES[second]),
  );
}

export function LanguageSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const activeLocale = useLocale();
  const {updatePreferences} = usePreferences();
  const {showError} = useToast();

  function selectLanguage(locale: Locale) {
    onClose();
    updatePreferences({locale, isLocaleUnsent: true}).catch(showError);
  }

  return (
    <Sheet title={t('settings.language')} onClose={onClose}>
      <Row wrap role="radiogroup" align="stretch">
        {listLocalesByName().map(locale => {
          const isActive = locale === activeLocale;
          return (
            <Touchable
              key={locale}
              role="radio"
              aria-checked={isActive}
              onPress={() => selectLanguage(locale)}
              style={[styles.option, isActive && styles.activeOption]}>
              <Text weight="medium" color={isActive ? 'onBrand' : 'textPrimary'}>
                {LANGUAGE_NAMES[locale]}
              </Text>
              {isActive && <Icon icon={Check} color="onBrand" size={18} strokeWidth={2.5} />}
            </Touchable>
          );
        })}
      </Row>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    flexBasis: '45%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 12,
    borderRadius: RADII.input,
    backgroundColor: colors.chipBackground,
  },
  activeOption: {backgroundColor: colors.brand},
}));
