import AtSign from 'lucide-react-native/icons/at-sign';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {useEmailEntry} from '../model/useEmailEntry';
import {EmailField} from './EmailField';
import {StepScreen} from './StepScreen';

export function EmailEntryScreen({route: {params}}: ScreenProps<'EmailEntry'>) {
  const {t} = useTranslation();
  const form = useEmailEntry(params);
  return (
    <StepScreen
      purpose={params.purpose}
      stepNumber={1}
      icon={AtSign}
      heading={t('auth.emailStep.title')}
      message={t(`auth.emailStep.${params.purpose}`)}
      form={form}
      submitLabel={t('auth.emailStep.action')}>
      <EmailField
        autoFocus
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
    </StepScreen>
  );
}
