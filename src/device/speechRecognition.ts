import {VoiceEvent, VoiceKit, VoiceMode} from 'react-native-voicekit';
import type {SpeechRecognition} from '@/shared/services/speechRecognition';

const SILENCE_TIMEOUT_MS = 1500;

// The library's final result only repeats the last partial one, and on iOS it follows the end of listening.
export const speechRecognition: SpeechRecognition = {
  startListening(locale, {onTranscript, onEnd}) {
    let isActive = true;
    let silenceTimer: ReturnType<typeof setTimeout> | undefined;

    function removeListeners(): void {
      isActive = false;
      clearTimeout(silenceTimer);
      VoiceKit.removeListener(VoiceEvent.PartialResult, handleTranscript);
      VoiceKit.removeListener(VoiceEvent.ListeningStateChange, handleStateChange);
      VoiceKit.removeListener(VoiceEvent.Error, endListening);
    }

    function stopRecognizer(): void {
      if (!isActive) return;
      removeListeners();
      VoiceKit.stopListening().catch((error: unknown) =>
        console.warn('Speech recognition failed to stop', error),
      );
    }

    /** After unrecognised speech, Android reports an error but refuses every further start until it is stopped. */
    function endListening(): void {
      if (!isActive) return;
      stopRecognizer();
      onEnd();
    }

    /** On Android, a final result cancels the library's own silence timer without ending the listening. */
    function handleTranscript(text: string): void {
      clearTimeout(silenceTimer);
      silenceTimer = setTimeout(endListening, SILENCE_TIMEOUT_MS);
      onTranscript(text);
    }

    function handleStateChange(isListening: boolean): void {
      if (isListening) return;
      removeListeners();
      onEnd();
    }

    VoiceKit.addListener(VoiceEvent.PartialResult, handleTranscript);
    VoiceKit.addListener(VoiceEvent.ListeningStateChange, handleStateChange);
    VoiceKit.addListener(VoiceEvent.Error, endListening);
    // In single mode, Android ends at the first short pause.
    const options = {locale, mode: VoiceMode.ContinuousAndStop, silenceTimeoutMs: SILENCE_TIMEOUT_MS};
    VoiceKit.startListening(options).catch(endListening);

    return stopRecognizer;
  },
};
