import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '@/shared/api/apiError';
import {useErrorMessage} from '@/shared/i18n/useErrorMessage';
import {Banner} from './Banner';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

/** Replaces content that failed to load. */
export function ErrorState({error, onRetry}: {error: unknown; onRetry: () => void}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const content = hasErrorCode(error, 'needs_connection')
    ? {icon: CloudOff, title: t('errors.needs_connection'), message: t('common.connectionHint')}
    : {icon: TriangleAlert, title: t('common.errorTitle'), message: getErrorMessage(error)};

  return (
    <EmptyState {...content} isWarning>
      <Button icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Reports a failure beside content that stays usable. */
export function ErrorBanner({error, onRetry}: {error: unknown; onRetry?: () => void}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = hasErrorCode(error, 'needs_connection');
  return (
    <Banner
      tone={isOffline ? 'warning' : 'danger'}
      icon={isOffline ? CloudOff : undefined}
      message={getErrorMessage(error)}
      action={onRetry && {label: t('common.retry'), onPress: onRetry}}
    />
  );
}
