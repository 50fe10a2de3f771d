import {getLanguageTag} from '@domain/locale';
import {useLocale} from '@/shared/i18n/useLocale';
import {usePreferences} from '@/shared/preferences/preferencesStore';
import {useServices} from '@/shared/services/services';
import {useToast} from '@/shared/ui/ToastProvider';

export function useVoice() {
  const {speechSynthesis} = useServices();
  const {preferences, updatePreferences} = usePreferences();
  const {showError} = useToast();
  const locale = useLocale();
  const {isVoiceEnabled} = preferences;

  function speakText(text: string): void {
    if (isVoiceEnabled) speechSynthesis.speakText(text, getLanguageTag(locale));
  }

  function toggleVoice(): void {
    speechSynthesis.stopSpeaking();
    updatePreferences({isVoiceEnabled: !isVoiceEnabled}).catch(showError);
  }

  return {isVoiceEnabled, speakText, toggleVoice};
}
