import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Vehicle} from '@domain/vehicle';
import {joinParts} from '@/shared/i18n/joinParts';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {Divider} from '@/shared/ui/Divider';
import {Column, Row} from '@/shared/ui/Layout';
import {Stat} from '@/shared/ui/Stat';
import {Text} from '@/shared/ui/Text';
import {VehicleDrawing} from './VehicleDrawing';

interface VehicleCardProps {
  vehicle: Vehicle;
  isDefault: boolean;
  onEdit?: () => void;
  onDuplicate?: () => void;
  onSetDefault?: () => void;
}

export function VehicleCard({vehicle, isDefault, onEdit, onDuplicate, onSetDefault}: VehicleCardProps) {
  const {t} = useTranslation();
  const {formatMeters, formatTonnes} = useFormatters();
  const actions = [
    onEdit && {icon: Pencil, label: t('common.edit'), onPress: onEdit},
    onDuplicate && {icon: Copy, label: t('vehicles.duplicate'), onPress: onDuplicate},
    onSetDefault && {icon: Star, label: t('vehicles.makeDefault'), onPress: onSetDefault},
  ].filter(action => action !== undefined);

  return (
    <Card>
      <Row>
        <Column grow>
          <Text variant="heading">{vehicle.name}</Text>
          <Text variant="secondary">
            {joinParts(
              t(`vehicle.types.${vehicle.type}`),
              t(`vehicle.fuelTypes.${vehicle.fuelType}`),
              t(`vehicle.emissionClasses.${vehicle.emissionClass}`),
            )}
          </Text>
        </Column>
        {isDefault && <Chip tone="brand" label={t('vehicles.default')} />}
      </Row>
      <VehicleDrawing vehicle={vehicle} />
      <Divider />
      <Row wrap gap={12}>
        <Stat value={formatTonnes(vehicle.grossWeightT)} label={t('vehicles.fields.weight')} />
        <Stat value={formatTonnes(vehicle.axleLoadT)} label={t('vehicles.fields.axleLoad')} />
        <Stat value={formatMeters(vehicle.widthM)} label={t('vehicles.fields.width')} />
        {vehicle.hazmatCapable && <Chip tone="hazmat" label={t('vehicle.adr')} />}
      </Row>
      {actions.length > 0 && (
        <Row wrap>
          {actions.map(action => (
            <Button key={action.label} {...action} isCompact variant="secondary" style={styles.action} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({action: {flexGrow: 1}});
