import {VEHICLE_TYPES, type VehicleType} from '@domain/vehicle';
import {findElements, findNumber, findText, findTexts, type XmlElement} from '../../../feeds/xml';
import {COMPARISON_OPERATORS, type DimensionCondition, type VehicleFilter} from '../vehicleFilter';

// prettier-ignore
const DATEX_VEHICLE_TYPES: Record<VehicleType, string[]> = {
  car: ['anyVehicle', 'car', 'carOrLightVehicle', 'passengerCar'],
  van: ['anyVehicle', 'van', 'carOrLightVehicle', 'lightCommercialVehicle', 'highSidedVehicle'],
  truck: [
    'anyVehicle', 'lorry', 'heavyGoodsVehicle', 'heavyGoodsVehicleWithTrailer', 'largeGoodsVehicle', 'heavyVehicle',
    'articulatedVehicle', 'vehicleWithTrailer', 'highSidedVehicle',
  ],
};

const HAZMAT_LOAD_TYPES =
  /^(hazardous|explosive|combustible|corrosive|radioactive|toxic)Materials$|^materialsDangerous|^(ammunition|chemicals|fuel|petrol)$/;

const DIMENSIONS_BY_ELEMENT_NAME: Record<string, DimensionCondition['dimension']> = {
  vehicleHeight: 'heightM',
  vehicleWidth: 'widthM',
  vehicleLength: 'lengthM',
  grossVehicleWeight: 'grossWeightT',
  heaviestAxleWeight: 'axleLoadT',
  numberOfAxles: 'axleCount',
};

function parseConditions(characteristic: XmlElement): DimensionCondition[] {
  const operatorText = findText(characteristic, 'comparisonOperator');
  const operator = COMPARISON_OPERATORS.find(name => name === operatorText) ?? 'greaterThan';
  return Object.entries(DIMENSIONS_BY_ELEMENT_NAME).flatMap(([elementName, dimension]) => {
    const value = findNumber(characteristic, elementName);
    return value === null ? [] : {dimension, operator, value};
  });
}

function parseVehicleFilter(element: XmlElement): VehicleFilter {
  const datexTypes = findTexts(element, 'vehicleType');
  const vehicleTypes = VEHICLE_TYPES.filter(
    type =>
      datexTypes.length === 0 || datexTypes.some(datexType => DATEX_VEHICLE_TYPES[type].includes(datexType)),
  );
  const loadType = findText(element, 'loadType');
  const isHazmatOnly = HAZMAT_LOAD_TYPES.test(loadType);
  // For example emergency services or abnormal loads.
  const isForSpecialVehicles = findText(element, 'vehicleUsage') !== '' || (loadType !== '' && !isHazmatOnly);
  return {
    vehicleTypes: isForSpecialVehicles ? [] : vehicleTypes,
    isHazmatOnly,
    conditions: element.children.flatMap(parseConditions),
  };
}

export function parseVehicleFilters(record: XmlElement): VehicleFilter[] {
  return findElements(record, 'forVehiclesWithCharacteristicsOf').map(parseVehicleFilter);
}
