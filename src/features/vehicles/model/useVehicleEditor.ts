import {useState} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {shallow} from 'zustand/shallow';
import {parseDecimal} from '@domain/numberText';
import {
  getDefaultAxleCount,
  getDefaultCo2Class,
  getDefaultPayloadKg,
  type EmissionClass,
  type FuelType,
  type Vehicle,
  type VehicleFields,
} from '@domain/vehicle';
import {getVehiclePreset, VEHICLE_PRESET_IDS, type VehiclePresetId} from '@domain/vehiclePresets';
import {useFleet} from '@/entities/vehicle/model/useFleet';
import {useDeleteVehicle, useSaveVehicle} from '@/entities/vehicle/model/vehicleMutations';
import {useDiscardGuard} from '@/shared/forms/useDiscardGuard';
import {useValidatedForm} from '@/shared/forms/useValidatedForm';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useConfirm} from '@/shared/ui/ConfirmProvider';
import {createVehicleFormValues, vehicleFormSchema, type VehicleFormValues} from './vehicleForm';

export type VehicleFormControl = Control<VehicleFormValues, unknown, VehicleFields>;
export type VehicleEditor = ReturnType<typeof useVehicleEditor>;

const INITIAL_PRESET_ID: VehiclePresetId = 'semiTrailer';

/** Returns the initial preset, then those of the types in `fleet`, then the rest. */
function sortPresetIds(fleet: readonly Vehicle[]): VehiclePresetId[] {
  const fleetPresetIds = VEHICLE_PRESET_IDS.filter(id =>
    fleet.some(({type}) => type === getVehiclePreset(id).type),
  );
  return [...new Set([INITIAL_PRESET_ID, ...fleetPresetIds, ...VEHICLE_PRESET_IDS])];
}

/** Edits `vehicle`, or creates a vehicle when it is null. A new vehicle starts from `template` or a preset. */
export function useVehicleEditor(vehicle: Vehicle | null, template: Vehicle | null) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const {formatInputNumber} = useFormatters();
  const {vehicles = []} = useFleet();
  const saveMutation = useSaveVehicle();
  const deleteMutation = useDeleteVehicle();

  const [vehicleId] = useState(() => vehicle?.id ?? generateUuid());
  const [presetId, setPresetId] = useState(INITIAL_PRESET_ID);
  const initialFields = vehicle ?? {
    ...getVehiclePreset(INITIAL_PRESET_ID),
    hazmatCapable: false,
    ...template,
    name: '',
  };
  const form = useValidatedForm(vehicleFormSchema, createVehicleFormValues(initialFields, formatInputNumber));
  const {isDirty, touchedFields} = form.formState;
  const {disableGuard} = useDiscardGuard(isDirty);

  function closeEditor() {
    disableGuard();
    navigation.goBack();
  }

  function getPresetValues(id: VehiclePresetId): VehicleFormValues {
    const {name, hazmatCapable} = form.getValues();
    return createVehicleFormValues({...getVehiclePreset(id), name, hazmatCapable}, formatInputNumber);
  }

  function applyPreset(selectedPresetId: VehiclePresetId) {
    form.reset(getPresetValues(selectedPresetId), {keepDefaultValues: true});
    setPresetId(selectedPresetId);
  }

  /** A new vehicle whose figures are still those of a preset changes to the preset of `type`. */
  function selectType(type: Vehicle['type']) {
    if (type === form.getValues('type')) return;
    const typePresetId = VEHICLE_PRESET_IDS.find(id => getVehiclePreset(id).type === type);
    if (!vehicle && typePresetId && shallow(form.getValues(), getPresetValues(presetId)))
      applyPreset(typePresetId);
    else form.setValue('type', type, {shouldDirty: true, shouldValidate: true});
  }

  /** On a vehicle from a preset, axle count and payload follow the weight until the user sets them. */
  function applyWeightDefaults() {
    const grossWeightT = parseDecimal(form.getValues('grossWeightT'));
    if (vehicle || template || grossWeightT === null) return;
    if (!touchedFields.axleCount) form.setValue('axleCount', getDefaultAxleCount(grossWeightT));
    if (!touchedFields.payloadKg) {
      form.setValue(
        'payloadKg',
        formatInputNumber(getDefaultPayloadKg(form.getValues('type'), grossWeightT)),
      );
    }
  }

  function applyEmissionClassDefaults(emissionClass: EmissionClass) {
    form.setValue('co2Class', getDefaultCo2Class(emissionClass));
  }

  function applyFuelTypeDefaults(fuelType: FuelType) {
    const isElectric = fuelType === 'electric';
    if (isElectric === (form.getValues('emissionClass') === 'zero')) return;
    const emissionClass = isElectric ? 'zero' : 'euro6';
    form.setValue('emissionClass', emissionClass);
    applyEmissionClassDefaults(emissionClass);
  }

  const saveVehicle = form.handleSubmit(fields =>
    saveMutation.mutate({...fields, id: vehicleId}, {onSuccess: closeEditor}),
  );

  async function deleteVehicle() {
    const isConfirmed = await requestConfirmation({
      title: t('vehicles.delete.title', {name: vehicle?.name}),
      message: t('vehicles.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(vehicleId, {onSuccess: closeEditor});
  }

  return {
    control: form.control,
    presetIds: sortPresetIds(vehicles),
    presetId,
    isSaving: saveMutation.isPending,
    isDeleting: deleteMutation.isPending,
    error: saveMutation.error ?? deleteMutation.error,
    applyPreset,
    selectType,
    applyWeightDefaults,
    applyFuelTypeDefaults,
    applyEmissionClassDefaults,
    saveVehicle: () => void saveVehicle(),
    deleteVehicle: () => void deleteVehicle(),
  };
}
