import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TextField} from '@/shared/forms/TextField';
import {SIZES} from '@/shared/theme/tokens';
import {IconButton} from '@/shared/ui/IconButton';
import {Row} from '@/shared/ui/Layout';

export function ManualEntry({autoFocus, onSubmit}: {autoFocus: boolean; onSubmit: (text: string) => void}) {
  const {t} = useTranslation();
  const [text, setText] = useState('');

  function submitText() {
    onSubmit(text);
    setText('');
  }

  return (
    <Row align="flex-end">
      <TextField
        label={t('scanner.codeLabel')}
        value={text}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoCorrect={false}
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitText}
        style={styles.field}
      />
      <IconButton
        icon={Check}
        variant="primary"
        size={SIZES.input}
        label={t('scanner.submitCode')}
        isDisabled={text.trim() === ''}
        onPress={submitText}
      />
    </Row>
  );
}

const styles = StyleSheet.create({field: {flex: 1}});
