const PICKUP_PLACE = {
  address: 'Hertzstraße 5, 84601 Erlbruck',
  lat: 48.3076,
  lon: 12.7417,
  timeZone: 'Europe/Berlin',
};
const DELIVERY_PLACE = {
  address: 'Zinnstraße 2, 5801 Sankt Florach',
  lat: 48.25,
  lon: 13.3,
  timeZone: 'Europe/Vienna',
};

export const buildScanField = <Value>(value: Value, confidence = 0.95) => ({value, confidence});

/** By default every required field is certain and both addresses are matched. */
export function buildScan({fields = {}, places = {}} = {}) {
  return {
    id: '5ca90000-0000-4000-8000-000000000001',
    confidence: 0.95,
    fields: {
      customer: buildScanField('Erlbach Lacke GmbH'),
      pickupAddress: buildScanField(PICKUP_PLACE.address),
      pickupWindowStart: null,
      pickupWindowEnd: null,
      deliveryAddress: buildScanField(DELIVERY_PLACE.address),
      deliveryWindowStart: null,
      deliveryWindowEnd: null,
      weightKg: buildScanField(6400),
      hazardClass: null,
      unNumber: null,
      tunnelCode: null,
      barcodes: null,
      ...fields,
    },
    places: {pickup: PICKUP_PLACE, delivery: DELIVERY_PLACE, ...places},
  };
}
