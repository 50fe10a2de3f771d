// Builders of DATEX II documents. The parser ignores namespaces, so only the envelopes declare them.

/** Converts nested objects to elements. An array repeats its element. */
export function formatXml(content) {
  if (typeof content !== 'object') return String(content);
  return Object.entries(content)
    .flatMap(([name, values]) => [values ?? []].flat().map(value => `<${name}>${formatXml(value)}</${name}>`))
    .join('');
}

const createCoordinates = ({lat, lon}) => ({pointCoordinates: {latitude: lat, longitude: lon}});

export const createLineLocation = points => ({
  gmlLineString: {posList: points.map(({lat, lon}) => `${lat} ${lon}`).join(' ')},
});

export const createPointLocation = (point, bearing?) => ({
  pointByCoordinates: {bearing, ...createCoordinates(point)},
});

export const createEndpointLocation = (from, to, tpegDirection = 'unknown') => ({
  tpegLinearLocation: {tpegDirection, to: createCoordinates(to), from: createCoordinates(from)},
});

export const createValidity = validityTimeSpecification => ({
  validity: {validityStatus: 'definedByValidityTimeSpec', validityTimeSpecification},
});

export const createRecord = (type, content) =>
  `<situationRecord xsi:type="sit:${type}" id="record" version="1">${formatXml(content)}</situationRecord>`;

export const createClosure = (locationReference, content = {}) =>
  createRecord('RoadOrCarriagewayOrLaneManagement', {
    locationReference,
    roadOrCarriagewayOrLaneManagementType: 'roadClosed',
    ...content,
  });

export const createJam = (locationReference, delayS) =>
  createRecord('AbnormalTraffic', {impact: {delays: {delayTimeValue: delayS}}, locationReference});

export const createPublication = records => `<?xml version="1.0" encoding="UTF-8"?>
<d2:payload xmlns:d2="http://datex2.eu/schema/3/d2Payload" xmlns:sit="http://datex2.eu/schema/3/situation"
  xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:type="sit:SituationPublication">
  ${records.map(record => `<sit:situation id="situation">${record}</sit:situation>`).join('\n')}
</d2:payload>`;

export const createVersion2Publication =
  record => `<soap:Envelope xmlns:soap="http://www.w3.org/2003/05/soap-envelope">
<soap:Body><d2LogicalModel xmlns="http://datex2.eu/schema/2/2_0" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance">
  <payloadPublication xsi:type="SituationPublication"><situation id="situation">${record}</situation></payloadPublication>
</d2LogicalModel></soap:Body></soap:Envelope>`;
