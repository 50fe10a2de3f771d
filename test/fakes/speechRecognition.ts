/** `session` holds the language tag and the listener while the microphone is on, and is null otherwise. */
export function createFakeSpeechRecognition() {
  const speechRecognition = {
    session: null,
    startListening(languageTag, listener) {
      speechRecognition.session = {languageTag, ...listener};
      return () => void (speechRecognition.session = null);
    },
  };
  return speechRecognition;
}
