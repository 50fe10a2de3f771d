import type {Unsubscribe} from './subscription';

export interface SpeechListener {
  /** Each transcript replaces the previous one. */
  onTranscript: (text: string) => void;
  /** Called once, when recognition ends by itself: after a silence or on a failure. */
  onEnd: () => void;
}

export interface SpeechRecognition {
  /** Listens for one utterance. Requires the microphone permission. */
  startListening(languageTag: string, listener: SpeechListener): Unsubscribe;
}
