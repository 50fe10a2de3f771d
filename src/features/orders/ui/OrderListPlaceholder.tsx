import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {SkeletonList} from '@/shared/ui/Skeleton';
import type {OrderList} from '../model/useOrderList';

export function OrderListPlaceholder({list}: {list: OrderList}) {
  const {t} = useTranslation();
  const {initialSync} = list;

  if (list.hasOrders || list.appliedQuery) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('orders.noMatches.title')}
        message={
          list.appliedQuery ? t('orders.noMatches.searchMessage') : t('orders.noMatches.filterMessage')
        }>
        <Button variant="secondary" label={t('orders.noMatches.showAll')} onPress={list.showAllOrders} />
      </EmptyState>
    );
  }
  if (initialSync.error) return <ErrorState error={initialSync.error} onRetry={initialSync.retry} />;
  if (initialSync.isPending) return <SkeletonList rowCount={5} />;
  if (list.isReadOnly)
    return <EmptyState icon={Package} title={t('orders.empty.title')} message={t('errors.trial_expired')} />;

  return (
    <EmptyState icon={Package} title={t('orders.empty.title')} message={t('orders.empty.message')}>
      <Button icon={Plus} label={t('orders.add')} onPress={list.addOrder} />
      <Button variant="secondary" icon={ScanText} label={t('order.scan')} onPress={list.scanOrder} />
    </EmptyState>
  );
}
