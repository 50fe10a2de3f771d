import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {MAX_QUESTION_LENGTH} from '@domain/chat';
import {getLanguageTag} from '@domain/locale';
import {useLocale} from '@/shared/i18n/useLocale';
import {useServices} from '@/shared/services/services';

/** Android restarts its recogniser for as long as it hears no words. */
const LISTENING_TIMEOUT_MS = 30_000;

type VoiceState = {status: 'idle' | 'denied' | 'failed'} | {status: 'listening'; typedText: string};

/** Holds the unsent question. Speech is appended to it, so that the user can correct it before sending. */
export function useQuestionDraft() {
  const {permissions, speechRecognition} = useServices();
  const languageTag = getLanguageTag(useLocale());
  const [text, setText] = useState('');
  const [voice, setVoice] = useState<VoiceState>({status: 'idle'});

  useEffect(() => {
    if (voice.status !== 'listening') return;
    let hasTranscript = false;
    const onEnd = () => setVoice({status: hasTranscript ? 'idle' : 'failed'});
    const timer = setTimeout(onEnd, LISTENING_TIMEOUT_MS);
    const stopListening = speechRecognition.startListening(languageTag, {
      onEnd,
      onTranscript(transcript) {
        hasTranscript = true;
        setText(`${voice.typedText} ${transcript}`.trim().slice(0, MAX_QUESTION_LENGTH));
      },
    });
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [languageTag, speechRecognition, voice]);

  async function startVoiceInput(): Promise<void> {
    const isGranted = await permissions.request('microphone');
    if (isGranted) Keyboard.dismiss();
    setVoice(isGranted ? {status: 'listening', typedText: text.trim()} : {status: 'denied'});
  }

  const stopVoiceInput = () => setVoice({status: 'idle'});

  return {
    text,
    voiceStatus: voice.status,
    changeText: (newText: string) => {
      stopVoiceInput();
      setText(newText);
    },
    startVoiceInput: () => void startVoiceInput(),
    stopVoiceInput,
    openSettings: () => {
      stopVoiceInput();
      void permissions.openSettings();
    },
  };
}

export type QuestionDraft = ReturnType<typeof useQuestionDraft>;
