function addUntilReleased(set, item) {
  set.add(item);
  return () => void set.delete(item);
}

export function createFakeMotionSensors() {
  const listeners = new Set();
  return {
    listeners,
    watchSamples: onSample => addUntilReleased(listeners, onSample),
    emitSample: sample => listeners.forEach(listener => listener(sample)),
  };
}

/** `locks` holds `screen` and `background` while they are requested. */
export function createFakePower() {
  const locks = new Set();
  return {
    locks,
    keepScreenAwake: () => addUntilReleased(locks, 'screen'),
    runInBackground: () => addUntilReleased(locks, 'background'),
  };
}

export function createFakeSpeechSynthesis() {
  const spokenTexts = [];
  return {spokenTexts, speakText: text => void spokenTexts.push(text), stopSpeaking: jest.fn()};
}
