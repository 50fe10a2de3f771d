import {VoiceEvent, VoiceKit} from 'react-native-voicekit';
import {speechRecognition} from './speechRecognition';

jest.mock('react-native-voicekit', () => {
  const {EventEmitter} = jest.requireActual('node:events');
  return {
    VoiceKit: new EventEmitter(),
    VoiceMode: {},
    VoiceEvent: {
      Error: 'error',
      ListeningStateChange: 'listening-state-change',
      PartialResult: 'partial-result',
    },
  };
});

function startListening() {
  const onEnd = jest.fn();
  speechRecognition.startListening('en-GB', {onTranscript: jest.fn(), onEnd});
  return {onEnd};
}

beforeEach(() => {
  jest.useFakeTimers();
  VoiceKit.startListening = jest.fn().mockResolvedValue();
  VoiceKit.stopListening = jest.fn().mockResolvedValue();
});

afterEach(() => jest.useRealTimers());

it('stops the native recognizer after an error', () => {
  startListening();

  VoiceKit.emit(VoiceEvent.Error, new Error('Invalid state'));

  expect(VoiceKit.stopListening).toHaveBeenCalledTimes(1);
});

it('ends after silence when the library reports no end', () => {
  const {onEnd} = startListening();

  VoiceKit.emit(VoiceEvent.PartialResult, 'How long may I drive');
  jest.runOnlyPendingTimers();

  expect(onEnd).toHaveBeenCalledTimes(1);
});
