import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LanguageSheet} from '@/entities/user/ui/LanguageSheet';
import {LANGUAGE_NAMES} from '@/shared/i18n/languageNames';
import {useLocale} from '@/shared/i18n/useLocale';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {SIZES} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

export function LanguageButton() {
  const {t} = useTranslation();
  const languageName = LANGUAGE_NAMES[useLocale()];
  const sheet = useDisclosure();
  return (
    <>
      <Touchable
        aria-label={`${t('settings.language')}: ${languageName}`}
        onPress={sheet.open}
        style={styles.button}>
        <Icon icon={Globe} size={18} />
        <Text variant="secondary">{languageName}</Text>
        <Icon icon={ChevronDown} size={16} />
      </Touchable>
      {sheet.isOpen && <LanguageSheet onClose={sheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 8,
    minHeight: SIZES.touchTarget,
    marginTop: -8,
    paddingHorizontal: 16,
  },
});
