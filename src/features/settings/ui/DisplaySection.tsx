import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import {useTranslation} from 'react-i18next';
import {LanguageSheet} from '@/entities/user/ui/LanguageSheet';
import {LANGUAGE_NAMES} from '@/shared/i18n/languageNames';
import {useLocale} from '@/shared/i18n/useLocale';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {THEME_PREFERENCES, usePreferences} from '@/shared/preferences/preferencesStore';
import {Divider} from '@/shared/ui/Divider';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import {SectionCard} from '@/shared/ui/SectionCard';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {Text} from '@/shared/ui/Text';
import {useToast} from '@/shared/ui/ToastProvider';

const THEME_ICONS = {system: Smartphone, light: Sun, dark: Moon};

export function DisplaySection() {
  const {t} = useTranslation();
  const locale = useLocale();
  const {preferences, updatePreferences} = usePreferences();
  const {showError} = useToast();
  const languageSheet = useDisclosure();
  const themeOptions = THEME_PREFERENCES.map(value => ({
    value,
    label: t(`settings.themes.${value}`),
    icon: THEME_ICONS[value],
  }));

  return (
    <SectionCard title={t('settings.sections.display')}>
      <ListRow
        title={t('settings.language')}
        subtitle={LANGUAGE_NAMES[locale]}
        leading={<IconTile icon={Globe} />}
        onPress={languageSheet.open}
      />
      <Divider />
      <ListRow
        title={t('settings.units')}
        subtitle={t('settings.metric')}
        leading={<IconTile icon={Ruler} />}
      />
      <Divider />
      <Text weight="medium">{t('settings.theme')}</Text>
      <SegmentedControl
        label={t('settings.theme')}
        options={themeOptions}
        value={preferences.theme}
        onChange={theme => void updatePreferences({theme}).catch(showError)}
      />
      {languageSheet.isOpen && <LanguageSheet onClose={languageSheet.close} />}
    </SectionCard>
  );
}
