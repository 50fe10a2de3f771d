import type {LucideIcon} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useInitialSync} from '@/shared/sync/useSync';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Screen} from '@/shared/ui/Screen';
import {SkeletonList} from '@/shared/ui/Skeleton';

interface UnavailableScreenProps {
  screenTitle: string;
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Replaces a screen whose entity is not in the cache, either not yet or no longer. */
export function UnavailableScreen({screenTitle, ...content}: UnavailableScreenProps) {
  const {t} = useTranslation();
  const {isPending, error, retry} = useInitialSync();
  const navigation = useAppNavigation();
  const pendingState = error ? <ErrorState error={error} onRetry={retry} /> : <SkeletonList />;
  return (
    <Screen title={screenTitle}>
      {isPending ? (
        pendingState
      ) : (
        <EmptyState {...content} isWarning>
          <Button variant="secondary" label={t('common.close')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
