import Speech from '@mhpdev/react-native-speech';
import type {SpeechSynthesis} from '@/shared/services/speechSynthesis';

// Guidance continues on the screen when the device has no speech engine.
const reportFailure = (error: unknown) => console.warn('Speech synthesis failed', error);

export const speechSynthesis: SpeechSynthesis = {
  // On iOS, ducking also selects the playback category, which ignores the silent switch.
  speakText: (text, language) => void Speech.speak(text, {language, ducking: true}).catch(reportFailure),
  stopSpeaking: () => void Speech.stop().catch(reportFailure),
};
