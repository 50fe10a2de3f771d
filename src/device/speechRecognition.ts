import {VoiceEvent, VoiceKit, VoiceMode} from 'react-native-voicekit';
import type {SpeechRecognition} from '@/shared/services/speechRecognition';

const SILENCE_TIMEOUT_MS = 1500;

// The library's final result only repeats the last partial one, and on iOS it follows the end of listening.
export const speechRecognition: SpeechRecognition = {
  startListening(locale, {onTranscript, onEnd}) {
    let isActive = true;

    function removeListeners(): void {
      isActive = false;
      VoiceKit.removeListener(VoiceEvent.PartialResult, onTranscript);
      VoiceKit.removeListener(VoiceEvent.ListeningStateChange, handleStateChange);
      VoiceKit.removeListener(VoiceEvent.Error, handleEnd);
    }

    function handleEnd(): void {
      if (!isActive) return;
      removeListeners();
      onEnd();
    }

    function handleStateChange(isListening: boolean): void {
      if (!isListening) handleEnd();
    }

    VoiceKit.addListener(VoiceEvent.PartialResult, onTranscript);
    VoiceKit.addListener(VoiceEvent.ListeningStateChange, handleStateChange);
    VoiceKit.addListener(VoiceEvent.Error, handleEnd);
    // In single mode, Android ends at the first short pause.
    const options = {locale, mode: VoiceMode.ContinuousAndStop, silenceTimeoutMs: SILENCE_TIMEOUT_MS};
    VoiceKit.startListening(options).catch(handleEnd);

    return () => {
      if (!isActive) return;
      removeListeners();
      VoiceKit.stopListening().catch((error: unknown) =>
        console.warn('Speech recognition failed to stop', error),
      );
    };
  },
};
