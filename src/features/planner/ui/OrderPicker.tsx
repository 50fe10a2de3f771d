import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {SearchField} from '@/shared/forms/SearchField';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {FullScreenModal} from '@/shared/ui/FullScreenModal';
import {List} from '@/shared/ui/List';
import {Screen} from '@/shared/ui/Screen';
import {useOrderPicker} from '../model/useOrderPicker';
import type {RoutePlanner} from '../model/useRoutePlanner';
import {OrderPickerFooter} from './OrderPickerFooter';
import {OrderPickerRow} from './OrderPickerRow';

export function OrderPicker({planner}: {planner: RoutePlanner}) {
  const {t} = useTranslation();
  const {scope, close} = planner.orderPicker;
  const picker = useOrderPicker(planner.draft.stops, scope?.orderIds);

  const emptyState = picker.hasCandidates ? (
    <EmptyState
      icon={Search}
      title={t('planner.orders.noMatch.title')}
      message={t('planner.orders.noMatch.message')}
    />
  ) : (
    <EmptyState
      icon={Package}
      title={t('planner.orders.empty.title')}
      message={t('planner.orders.empty.message')}>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('planner.orders.empty.create')}
        onPress={planner.createOrder}
      />
    </EmptyState>
  );

  return (
    <FullScreenModal onBack={close}>
      <Screen
        title={t('planner.addOrders')}
        isScrollable={false}
        onBack={close}
        headerContent={
          <SearchField
            label={t('planner.orders.search')}
            value={picker.query}
            onChangeText={picker.setQuery}
          />
        }
        footer={picker.selectedOrders.length > 0 && <OrderPickerFooter picker={picker} planner={planner} />}>
        <List
          data={picker.rows}
          ListEmptyComponent={emptyState}
          renderItem={({item}) => <OrderPickerRow row={item} picker={picker} />}
        />
      </Screen>
    </FullScreenModal>
  );
}
