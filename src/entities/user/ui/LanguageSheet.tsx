import {useTranslation} from 'react-i18next';
import {LOCALES} from '@domain/locale';
import {LANGUAGE_NAMES} from '@/shared/i18n/languageNames';
import {useLocale} from '@/shared/i18n/useLocale';
import {usePreferences} from '@/shared/preferences/preferencesStore';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import {useToast} from '@/shared/ui/ToastProvider';

function listLanguageOptions() {
  const options = LOCALES.map(locale => ({value: locale, label: LANGUAGE_NAMES[locale]}));
  const collator = new Intl.Collator('en');
  return options.sort((first, second) => collator.compare(first.label, second.label));
}

export function LanguageSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const {updatePreferences} = usePreferences();
  const {showError} = useToast();
  return (
    <OptionSheet
      title={t('settings.language')}
      options={listLanguageOptions()}
      value={useLocale()}
      onChange={locale => void updatePreferences({locale, isLocaleUnsent: true}).catch(showError)}
      onClose={onClose}
    />
  );
}
