import Ruler from 'lucide-react-native/icons/ruler';
import Weight from 'lucide-react-native/icons/weight';
import {useTranslation} from 'react-i18next';
import {createIntegerRange} from '@domain/arrays';
import {VEHICLE_PROFILE_RANGES} from '@domain/vehicle';
import {FieldRow} from '@/shared/forms/FieldRow';
import {FormSelectField} from '@/shared/forms/FormSelectField';
import {FormTextField} from '@/shared/forms/FormTextField';
import {SectionCard} from '@/shared/ui/SectionCard';
import {Text} from '@/shared/ui/Text';
import type {VehicleEditor} from '../model/useVehicleEditor';
import {VehiclePreview} from './VehiclePreview';

const AXLE_COUNT_OPTIONS = createIntegerRange(VEHICLE_PROFILE_RANGES.axleCount).map(value => ({
  value,
  label: String(value),
}));

export function DimensionSections({editor: {control, applyWeightDefaults}}: {editor: VehicleEditor}) {
  const {t} = useTranslation();
  const meterProps = {control, inputMode: 'decimal', unit: t('unitSymbols.meter')} as const;
  const tonneProps = {control, inputMode: 'decimal', unit: t('unitSymbols.tonne')} as const;

  return (
    <>
      <SectionCard icon={Ruler} title={t('vehicles.sections.size')}>
        <VehiclePreview control={control} />
        <FormTextField
          {...meterProps}
          name="heightM"
          label={t('vehicles.fields.height')}
          hint={t('vehicles.hints.height')}
        />
        <FieldRow>
          <FormTextField {...meterProps} name="lengthM" label={t('vehicles.fields.length')} />
          <FormTextField {...meterProps} name="widthM" label={t('vehicles.fields.width')} />
        </FieldRow>
      </SectionCard>

      <SectionCard icon={Weight} title={t('vehicles.sections.weight')}>
        <Text variant="secondary">{t('vehicles.hints.weight')}</Text>
        <FieldRow>
          <FormTextField
            {...tonneProps}
            name="grossWeightT"
            label={t('vehicles.fields.grossWeight')}
            onBlur={applyWeightDefaults}
          />
          <FormTextField {...tonneProps} name="axleLoadT" label={t('vehicles.fields.axleLoad')} />
        </FieldRow>
        <FieldRow>
          <FormTextField
            control={control}
            name="payloadKg"
            inputMode="numeric"
            unit={t('unitSymbols.kilogram')}
            label={t('vehicles.fields.payload')}
          />
          <FormSelectField
            control={control}
            name="axleCount"
            options={AXLE_COUNT_OPTIONS}
            label={t('vehicles.fields.axleCount')}
          />
        </FieldRow>
      </SectionCard>
    </>
  );
}
