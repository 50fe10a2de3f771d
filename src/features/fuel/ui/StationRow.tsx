import {useTranslation} from 'react-i18next';
import type {FuelStation} from '@domain/fuelStation';
import type {FuelType} from '@domain/vehicle';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII, SIZES} from '@/shared/theme/tokens';
import {IconTile} from '@/shared/ui/IconTile';
import {Column} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import {useStationText} from '../model/useStationText';
import {getStationIcon} from './stationIcon';

interface StationRowProps {
  station: FuelStation;
  fuelType: FuelType;
  now: Date;
  isCheapest: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function StationRow({station, fuelType, now, isCheapest, isSelected, onPress}: StationRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatMoney} = useFormatters();
  const {formatName, formatLocation, formatPumpPrice, formatPriceAge} = useStationText(fuelType);
  const price = station.prices[fuelType];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}>
      <IconTile icon={getStationIcon(fuelType)} tone={isCheapest ? 'success' : 'brand'} />
      <Column grow>
        {isCheapest && (
          <Text variant="label" color="success">
            {t('fuel.cheapest')}
          </Text>
        )}
        <Text weight="medium" numberOfLines={2}>
          {formatName(station)}
        </Text>
        <Text variant="secondary">{formatLocation(station)}</Text>
      </Column>
      <Column align="flex-end" style={styles.price}>
        {price !== undefined && (
          <Text
            variant="title"
            color={isCheapest ? 'success' : 'textPrimary'}
            aria-label={formatMoney(price, 3)}>
            {formatPumpPrice(price)}
          </Text>
        )}
        <Text variant="caption" weight="regular" align="right">
          {station.updatedAt ? formatPriceAge(station.updatedAt, now) : t('fuel.noPrice')}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SIZES.drivingTouchTarget,
    marginHorizontal: -4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.listCard,
  },
  selected: {boxShadow: `inset 0 0 0 2px ${colors.brand}`},
  price: {maxWidth: '40%'},
}));
