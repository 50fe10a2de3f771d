import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SyncBadge} from '@/shared/sync/SyncBadge';
import {FLOATING_SHADOW, SIZES} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {FloatingButtons} from '@/shared/ui/FloatingButtons';
import {Column} from '@/shared/ui/Layout';
import {List} from '@/shared/ui/List';
import {Screen} from '@/shared/ui/Screen';
import {SkeletonList} from '@/shared/ui/Skeleton';
import {Text} from '@/shared/ui/Text';
import {useRouteDayText} from '../model/useRouteDayText';
import {useRouteList, type RouteList} from '../model/useRouteList';
import {RouteCard} from './RouteCard';

function EmptyRouteList({list}: {list: RouteList}) {
  const {t} = useTranslation();
  const {error, isPending, retry} = list.initialSync;

  if (list.hasRoutes) {
    return (
      <EmptyState icon={RouteIcon} title={t('routes.noMatch.title')} message={t('routes.noMatch.message')}>
        <Button
          variant="secondary"
          label={t('routes.noMatch.showAll')}
          onPress={() => list.selectFilter('all')}
        />
      </EmptyState>
    );
  }
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (isPending) return <SkeletonList />;
  return (
    <EmptyState
      icon={RouteIcon}
      title={t('routes.empty.title')}
      message={list.canDispatch ? t('routes.empty.message') : t('routes.empty.driverMessage')}>
      {list.canPlan && <Button icon={Plus} label={t('routes.plan')} onPress={list.planRoute} />}
    </EmptyState>
  );
}

export function RoutesScreen() {
  const {t} = useTranslation();
  const list = useRouteList();
  const getDayText = useRouteDayText(list.now);

  return (
    <Screen
      isRoot
      isScrollable={false}
      title={t('bottomBar.Routes')}
      actions={<SyncBadge />}
      headerContent={
        list.hasRoutes && (
          <ChoiceChips
            surface="header"
            label={t('routes.filter')}
            options={list.filterOptions}
            value={list.filter}
            onChange={list.selectFilter}
          />
        )
      }>
      <List
        data={list.items}
        keyExtractor={({route}) => route.id}
        ListEmptyComponent={<EmptyRouteList list={list} />}
        contentContainerStyle={styles.content}
        renderItem={({item: {route, isFirstOfDay}}) => (
          <Column gap={12}>
            {isFirstOfDay && (
              <Text role="heading" variant="label">
                {getDayText(route)}
              </Text>
            )}
            <RouteCard route={route} now={list.now} onPress={() => list.openRoute(route.id)} />
          </Column>
        )}
      />
      {list.hasRoutes && list.canPlan && (
        <FloatingButtons>
          <Button icon={Plus} label={t('routes.plan')} onPress={list.planRoute} style={styles.planButton} />
        </FloatingButtons>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: SIZES.button + 32},
  planButton: {boxShadow: FLOATING_SHADOW},
});
