import ArrowUp from 'lucide-react-native/icons/arrow-up';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import {useTranslation} from 'react-i18next';
import {TextInput} from 'react-native';
import {MAX_QUESTION_LENGTH} from '@domain/chat';
import {createThemedStyles, useTheme} from '@/shared/theme/theme';
import {FONTS, RADII, SIZES} from '@/shared/theme/tokens';
import {Banner} from '@/shared/ui/Banner';
import {IconButton} from '@/shared/ui/IconButton';
import {Row} from '@/shared/ui/Layout';
import type {QuestionDraft} from '../model/useQuestionDraft';

interface ComposerProps {
  draft: QuestionDraft;
  isAnswering: boolean;
  onSend: () => void;
  onStop: () => void;
}

function DraftBanner({draft}: {draft: QuestionDraft}) {
  const {t} = useTranslation();
  switch (draft.voiceStatus) {
    case 'listening':
      return (
        <Banner
          tone="brand"
          icon={AudioLines}
          title={t('assistant.listening')}
          message={draft.text || t('assistant.placeholder')}
        />
      );
    case 'failed':
      return <Banner tone="warning" icon={MicOff} message={t('assistant.voiceFailed')} />;
    case 'denied': {
      const action = {label: t('common.openSettings'), onPress: draft.openSettings};
      return (
        <Banner tone="warning" icon={MicOff} message={t('assistant.microphoneDenied')} action={action} />
      );
    }
    case 'idle':
      if (draft.text.length < MAX_QUESTION_LENGTH) return null;
      return <Banner tone="warning" message={t('assistant.lengthLimit', {max: MAX_QUESTION_LENGTH})} />;
  }
}

export function Composer({draft, isAnswering, onSend, onStop}: ComposerProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const canSend = !isAnswering && draft.text.trim() !== '';

  return (
    <>
      <DraftBanner draft={draft} />
      <Row>
        <Row grow gap={0} style={styles.field}>
          <TextInput
            aria-label={t('assistant.question')}
            placeholder={t('assistant.placeholder')}
            placeholderTextColor={colors.textSecondary}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            enterKeyHint="send"
            maxLength={MAX_QUESTION_LENGTH}
            value={draft.text}
            onChangeText={draft.changeText}
            onSubmitEditing={canSend ? onSend : undefined}
            style={styles.input}
          />
          {draft.voiceStatus === 'listening' ? (
            <IconButton
              icon={MicOff}
              color="danger"
              label={t('assistant.stopVoice')}
              onPress={draft.stopVoiceInput}
            />
          ) : (
            <IconButton
              icon={Mic}
              color="brandText"
              label={t('assistant.startVoice')}
              onPress={draft.startVoiceInput}
            />
          )}
        </Row>
        {isAnswering ? (
          <IconButton
            variant="primary"
            size={SIZES.input}
            icon={CircleStop}
            label={t('assistant.stop')}
            onPress={onStop}
          />
        ) : (
          <IconButton
            variant="primary"
            size={SIZES.input}
            icon={ArrowUp}
            label={t('assistant.send')}
            isDisabled={!canSend}
            onPress={onSend}
          />
        )}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    minHeight: SIZES.input,
    paddingRight: 4,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADII.pill,
  },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingLeft: 20,
    color: colors.textPrimary,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
}));
