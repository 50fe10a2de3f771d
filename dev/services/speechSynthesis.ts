import {createStore} from 'zustand';
import type {SpeechSynthesis} from '@/shared/services/speechSynthesis';

/** The panel shows the last utterance, because a browser may have no voice. */
export const lastUtteranceStore = createStore<string | null>(() => null);

export const speechSynthesis: SpeechSynthesis = {
  speakText(text, lang) {
    lastUtteranceStore.setState(text);
    // A fast simulated drive produces prompts faster than they can be spoken.
    if (window.speechSynthesis.pending) window.speechSynthesis.cancel();
    window.speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), {lang}));
  },
  stopSpeaking: () => window.speechSynthesis.cancel(),
};
