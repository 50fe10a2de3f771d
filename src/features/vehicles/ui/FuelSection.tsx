import Fuel from 'lucide-react-native/icons/fuel';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {createIntegerRange} from '@domain/arrays';
import {EMISSION_CLASSES, FUEL_TYPES, VEHICLE_PROFILE_RANGES} from '@domain/vehicle';
import {FieldRow} from '@/shared/forms/FieldRow';
import {FormSelectField} from '@/shared/forms/FormSelectField';
import {FormTextField} from '@/shared/forms/FormTextField';
import {SectionCard} from '@/shared/ui/SectionCard';
import {Text} from '@/shared/ui/Text';
import type {VehicleEditor} from '../model/useVehicleEditor';

export function FuelSection({
  editor: {control, applyFuelTypeDefaults, applyEmissionClassDefaults},
}: {
  editor: VehicleEditor;
}) {
  const {t} = useTranslation();
  const fuelType = useWatch({control, name: 'fuelType'});

  const fuelTypeOptions = FUEL_TYPES.map(value => ({value, label: t(`vehicle.fuelTypes.${value}`)}));
  const emissionClassOptions = EMISSION_CLASSES.map(value => ({
    value,
    label: t(`vehicle.emissionClasses.${value}`),
  })).reverse();
  const co2ClassOptions = createIntegerRange(VEHICLE_PROFILE_RANGES.co2Class).map(value => ({
    value,
    label: String(value),
  }));

  return (
    <SectionCard icon={Fuel} title={t('vehicles.sections.fuel')}>
      <FieldRow>
        <FormSelectField
          control={control}
          name="fuelType"
          label={t('vehicles.fields.fuelType')}
          options={fuelTypeOptions}
          onChange={applyFuelTypeDefaults}
        />
        <FormTextField
          control={control}
          name="fuelLPer100"
          inputMode="decimal"
          label={t('vehicles.fields.consumption')}
          unit={t(`vehicle.fuelUnits.${fuelType}`)}
        />
      </FieldRow>
      <FieldRow>
        <FormSelectField
          control={control}
          name="emissionClass"
          label={t('vehicles.fields.emissionClass')}
          options={emissionClassOptions}
          onChange={applyEmissionClassDefaults}
        />
        <FormSelectField
          control={control}
          name="co2Class"
          label={t('vehicles.fields.co2Class')}
          options={co2ClassOptions}
        />
      </FieldRow>
      <Text variant="secondary">{t('vehicles.hints.co2Class')}</Text>
    </SectionCard>
  );
}
