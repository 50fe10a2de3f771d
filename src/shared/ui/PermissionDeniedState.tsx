import Settings from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';
import {useServices} from '@/shared/services/services';
import {Button} from './Button';
import {EmptyState, type EmptyStateProps} from './EmptyState';

/** `children` are buttons for the alternatives that need no permission. */
export function PermissionDeniedState({children, ...content}: Omit<EmptyStateProps, 'isWarning'>) {
  const {t} = useTranslation();
  const {permissions} = useServices();
  return (
    <EmptyState {...content} isWarning>
      <Button
        icon={Settings}
        label={t('common.openSettings')}
        onPress={() => void permissions.openSettings()}
      />
      {children}
    </EmptyState>
  );
}
