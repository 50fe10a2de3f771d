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
    <Column>
      <Row justify="space-between" style={styles.titleRow}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {model.stations.length > 1 && (
          <Touchable onPress={model.toggleSortOrder} style={styles.sortButton}>
            <Chip tone="brand" icon={ArrowUpDown} label={t(`fuel.sortOrders.${model.sortOrder}`)} />
          </Touchable>
        )}
      </Row>
      <Text variant="secondary">
        {joinParts(
          t(`vehicle.fuelTypes.${model.fuelType}`),
          t('fuel.corridor', {kilometers: FUEL_CORRIDOR_RADIUS_M / 1000}),
        )}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  titleRow: {minHeight: SIZES.drivingTouchTarget, marginTop: -8, marginBottom: -12},
  sortButton: {justifyContent: 'center', minHeight: SIZES.drivingTouchTarget, maxWidth: '45%'},
});
