export interface SpeechSynthesis {
  /** Queues `text`. Other audio is ducked while it is spoken. */
  speakText(text: string, languageTag: string): void;
  /** Ends the current utterance and empties the queue. */
  stopSpeaking(): void;
}
