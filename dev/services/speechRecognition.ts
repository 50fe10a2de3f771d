import {createStore} from 'zustand';
import type {SpeechRecognition} from '@/shared/services/speechRecognition';

const WORD_INTERVAL_MS = 200;

/** What the simulated microphone hears. Chromium's own recogniser would send audio to a hosted service. */
export const spokenTextStore = createStore(() => 'I have driven three and a half hours, when is my break?');

export const speechRecognition: SpeechRecognition = {
  startListening(_languageTag, {onTranscript, onEnd}) {
    const words = spokenTextStore.getState().split(' ').filter(Boolean);
    let wordCount = 0;
    const timer = setInterval(() => {
      wordCount += 1;
      if (wordCount <= words.length) {
        onTranscript(words.slice(0, wordCount).join(' '));
      } else {
        clearInterval(timer);
        onEnd();
      }
    }, WORD_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
