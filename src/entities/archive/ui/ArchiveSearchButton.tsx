import {useMutation} from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import {useTranslation} from 'react-i18next';
import {useApi} from '@/shared/api/useApi';
import {useSyncEngine} from '@/shared/sync/useSync';
import {Button} from '@/shared/ui/Button';
import {useToast} from '@/shared/ui/ToastProvider';

/** Returns the archived orders that match `query` to the phone. Each further press adds older ones. */
export function ArchiveSearchButton({query}: {query: string}) {
  const {t} = useTranslation();
  const api = useApi();
  const engine = useSyncEngine();
  const {showToast, showError} = useToast();
  const {mutate: searchArchive, isPending} = useMutation({
    async mutationFn() {
      const {routeCount} = await api.post('/sync/restore', {body: {query}});
      if (routeCount > 0) await engine.synchronize();
      else showToast({message: t('archive.noMatch')});
    },
    onError: error => showError(error),
  });

  return (
    <Button
      variant="link"
      icon={Archive}
      label={t('archive.search')}
      isLoading={isPending}
      onPress={searchArchive}
    />
  );
}
