import Trash from 'lucide-react-native/icons/trash';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {VEHICLE_TYPES, type Vehicle} from '@domain/vehicle';
import {VEHICLE_ICONS} from '@/entities/vehicle/ui/vehicleIcons';
import {FormTextField} from '@/shared/forms/FormTextField';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {ErrorBanner} from '@/shared/ui/ErrorState';
import {Screen} from '@/shared/ui/Screen';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {Text} from '@/shared/ui/Text';
import {useVehicleEditor} from '../model/useVehicleEditor';
import {DimensionSections} from './DimensionSections';
import {FuelSection} from './FuelSection';

export function VehicleForm({vehicle, template}: {vehicle: Vehicle | null; template: Vehicle | null}) {
  const {t} = useTranslation();
  const editor = useVehicleEditor(vehicle, template);
  const presetOptions = editor.presetIds.map(value => ({value, label: t(`vehicles.presets.${value}`)}));
  const typeOptions = VEHICLE_TYPES.map(value => ({
    value,
    label: t(`vehicle.types.${value}`),
    icon: VEHICLE_ICONS[value],
  }));

  return (
    <Screen
      title={vehicle ? t('vehicles.editTitle') : t('vehicles.newTitle')}
      footer={
        <>
          {editor.error && <ErrorBanner error={editor.error} />}
          <Button label={t('common.save')} isLoading={editor.isSaving} onPress={editor.saveVehicle} />
        </>
      }>
      {!vehicle && !template && (
        <>
          <Text variant="label">{t('vehicles.sections.presets')}</Text>
          <ChoiceChips
            label={t('vehicles.sections.presets')}
            options={presetOptions}
            value={editor.presetId}
            onChange={editor.applyPreset}
          />
        </>
      )}
      <Card>
        <FormTextField
          autoFocus={template !== null}
          control={editor.control}
          name="name"
          label={t('vehicles.fields.name')}
          placeholder={t('vehicles.hints.name')}
        />
        <Controller
          control={editor.control}
          name="type"
          render={({field}) => (
            <SegmentedControl
              label={t('vehicles.fields.type')}
              options={typeOptions}
              value={field.value}
              onChange={editor.selectType}
            />
          )}
        />
        <Controller
          control={editor.control}
          name="hazmatCapable"
          render={({field}) => (
            <SwitchRow
              title={t('vehicles.fields.hazmatCapable')}
              leading={<Chip tone="hazmat" label={t('vehicle.adr')} />}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <DimensionSections editor={editor} />
      <FuelSection editor={editor} />
      {vehicle && (
        <Button
          variant="danger"
          icon={Trash}
          label={t('vehicles.delete.action')}
          isLoading={editor.isDeleting}
          onPress={editor.deleteVehicle}
        />
      )}
    </Screen>
  );
}
