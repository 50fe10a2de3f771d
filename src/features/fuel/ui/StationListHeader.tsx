import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FUEL_CORRIDOR_RADIUS_M} from '@domain/fuelStation';
import {joinParts} from '@/shared/i18n/joinParts';
import {SIZES} from '@/shared/theme/tokens';
import {Chip} from '@/shared/ui/Chip';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import type {FuelStationsModel} from '../model/useFuelStations';

export function StationListHeader({title, model}: {title: string; model: FuelStationsModel}) {
  const {t} = useTranslation();
  return (
    <Row style={styles.header}>
      <Column grow>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="secondary">
          {joinParts(
            t(`vehicle.fuelTypes.${model.fuelType}`),
            t('fuel.corridor', {kilometers: FUEL_CORRIDOR_RADIUS_M / 1000}),
          )}
        </Text>
      </Column>
      {model.stations.length > 1 && (
        <Touchable onPress={model.toggleSortOrder} style={styles.sortButton}>
          <Chip tone="brand" icon={ArrowUpDown} label={t(`fuel.sortOrders.${model.sortOrder}`)} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: SIZES.drivingTouchTarget, marginBottom: -8},
  sortButton: {justifyContent: 'center', minHeight: SIZES.drivingTouchTarget, maxWidth: '45%'},
});
