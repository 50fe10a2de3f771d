import type {LucideIcon} from 'lucide-react-native';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '@/shared/services/services';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface PermissionDeniedStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons for the alternatives that need no permission. */
  children?: ReactNode;
}

export function PermissionDeniedState({children, ...content}: PermissionDeniedStateProps) {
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
