import Plus from 'lucide-react-native/icons/plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {ArchiveSearchButton} from '@/entities/archive/ui/ArchiveSearchButton';
import {SearchField} from '@/shared/forms/SearchField';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {SyncBadge} from '@/shared/sync/SyncBadge';
import {createThemedStyles} from '@/shared/theme/theme';
import {FLOATING_SHADOW, SIZES} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {FloatingButtons} from '@/shared/ui/FloatingButtons';
import {IconButton} from '@/shared/ui/IconButton';
import {List} from '@/shared/ui/List';
import {Screen} from '@/shared/ui/Screen';
import type {OrderListRow} from '../model/orderRows';
import {useOrderList, type OrderList} from '../model/useOrderList';
import {DayHeader} from './DayHeader';
import {OrderCard} from './OrderCard';
import {OrderListPlaceholder} from './OrderListPlaceholder';

const MAX_QUERY_LENGTH = 200;
const INITIAL_ROW_COUNT = 7;
const MOUNTED_VIEWPORT_COUNT = 5;

function ListControls({list}: {list: OrderList}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const options = list.filterCounts.map(({value, orderCount}) => ({
    value,
    label: t('common.filterCount', {
      label: value === 'all' ? t('common.all') : t(`order.statuses.${value}`),
      total: formatNumber(orderCount),
    }),
  }));

  return (
    <>
      {list.query !== null && (
        <SearchField
          autoFocus
          label={t('orders.searchLabel')}
          maxLength={MAX_QUERY_LENGTH}
          value={list.query}
          onChangeText={list.setQuery}
        />
      )}
      <ChoiceChips
        surface="header"
        label={t('orders.filterLabel')}
        options={options}
        value={list.filter}
        onChange={list.setFilter}
      />
    </>
  );
}

function SearchToggle({list}: {list: OrderList}) {
  const {t} = useTranslation();
  const isOpen = list.query !== null;
  return (
    <IconButton
      icon={isOpen ? X : Search}
      color="onBrand"
      label={isOpen ? t('orders.closeSearch') : t('orders.search')}
      onPress={() => list.setQuery(isOpen ? null : '')}
    />
  );
}

export function OrdersScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const list = useOrderList();
  const hasFloatingButtons =
    !list.isReadOnly && list.query === null && (list.hasOrders || list.initialSync.isPending);

  function renderRow(row: OrderListRow) {
    if (row.type === 'order') return <OrderCard order={row.order} epochMs={row.epochMs} now={list.now} />;
    return (
      <DayHeader
        row={row}
        todayIndex={list.todayIndex}
        onPlan={list.isReadOnly ? undefined : list.planOrders}
      />
    );
  }

  return (
    <Screen
      isRoot
      isScrollable={false}
      title={t('bottomBar.Orders')}
      actions={
        <>
          <SyncBadge />
          {(list.hasOrders || list.hasArchive) && <SearchToggle list={list} />}
        </>
      }
      headerContent={(list.hasOrders || list.query !== null) && <ListControls list={list} />}>
      <List
        // A new result starts at the top, and renders only its initial rows.
        key={`${list.filter} ${list.appliedQuery}`}
        data={list.rows}
        renderItem={({item}) => renderRow(item)}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={MOUNTED_VIEWPORT_COUNT}
        keyboardDismissMode="on-drag"
        contentContainerStyle={hasFloatingButtons && styles.contentAboveButtons}
        ListFooterComponent={
          list.hasArchive && list.appliedQuery.trim() ? (
            <ArchiveSearchButton query={list.appliedQuery} />
          ) : null
        }
        ListEmptyComponent={<OrderListPlaceholder list={list} />}
      />
      {hasFloatingButtons && (
        <FloatingButtons>
          <Button
            variant="surface"
            icon={ScanText}
            label={t('order.scan')}
            style={[styles.floating, styles.outlined]}
            onPress={list.scanOrder}
          />
          <Button icon={Plus} label={t('orders.add')} style={styles.floating} onPress={list.addOrder} />
        </FloatingButtons>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  contentAboveButtons: {paddingBottom: SIZES.button + 32},
  floating: {boxShadow: FLOATING_SHADOW},
  outlined: {borderWidth: 1, borderColor: colors.inputBorder},
}));
