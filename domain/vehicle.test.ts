import {buildVehicle} from '@test/factories/vehicle';
import {validateVehicle} from './vehicle';
import {VEHICLE_PRESET_IDS} from './vehiclePresets';

it.each(VEHICLE_PRESET_IDS)('accepts the preset %s', presetId => {
  expect(validateVehicle(buildVehicle({}, presetId))).toEqual([]);
});

it.each([
  [{name: '  '}, 'name', 'required'],
  [{heightM: 400}, 'heightM', 'range_meters'],
  [{heightM: NaN}, 'heightM', 'range_meters'],
  [{grossWeightT: 40_000}, 'grossWeightT', 'range_tonnes'],
  [{type: 'van'}, 'grossWeightT', 'truck_type_required'],
  [{payloadKg: 40_000}, 'payloadKg', 'above_gross_weight'],
])('rejects a 40 t truck with %o', (overrides, field, code) => {
  expect(validateVehicle(buildVehicle(overrides))).toMatchObject([{path: [field], code}]);
});
