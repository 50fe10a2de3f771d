import Navigation from 'lucide-react-native/icons/navigation';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {useNow} from '@/shared/lib/useNow';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {Button} from '@/shared/ui/Button';
import {Divider} from '@/shared/ui/Divider';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Column} from '@/shared/ui/Layout';
import {SkeletonList} from '@/shared/ui/Skeleton';
import type {FuelStationsModel} from '../model/useFuelStations';
import {getStationIcon} from './stationIcon';
import {StationRow} from './StationRow';

export function StationList({model}: {model: FuelStationsModel}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const {stations, fuelType} = model;

  if (model.isLoading) return <SkeletonList rowCount={4} />;
  if (model.error) return <ErrorState error={model.error} onRetry={model.retry} />;
  if (stations.length === 0) {
    return (
      <EmptyState
        icon={getStationIcon(fuelType)}
        title={t('fuel.empty.title')}
        message={t('fuel.empty.message')}>
        <Button icon={Navigation} label={t('today.continueNavigation')} onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }

  return (
    <Column role="radiogroup" gap={2}>
      {stations.map((station, index) => (
        <Fragment key={station.id}>
          {index > 0 && <Divider />}
          <StationRow
            station={station}
            fuelType={fuelType}
            now={now}
            isCheapest={station.prices[fuelType] === model.lowestPrice}
            isSelected={station === model.selectedStation}
            onPress={() => model.selectStation(station.id)}
          />
        </Fragment>
      ))}
    </Column>
  );
}
