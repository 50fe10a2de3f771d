import {findElements, findText, findTexts, readXmlElements, type XmlElement} from '../../../feeds/xml';
import type {TrafficImpact} from '../trafficEvent';
import {getElementType, parseCause, parseEffect} from './parseEffect';
import {parseLocation, type RecordLocation} from './parseLocation';
import {parseValidity} from './parseValidity';
import {parseVehicleFilters} from './parseVehicleFilters';

export interface SituationRecord {
  id: string;
  /** Null when the record does not affect travel, such as a signed diversion, or is not in force. */
  impact: TrafficImpact | null;
  /** Null without usable coordinates, such as a location in ALERT-C only. */
  location: RecordLocation | null;
}

// The publication is `payloadPublication` in version 2 and `payload` in version 3.
const ELEMENT_NAMES = ['situation', 'payloadPublication', 'payload'];

function parseImpact(record: XmlElement, location: RecordLocation | null): TrafficImpact | null {
  const isWithdrawn = findTexts(record, 'end', 'cancel').includes('true');
  if (isWithdrawn || findText(record, 'probabilityOfOccurrence') === 'riskOf') return null;
  const vehicleFilters = parseVehicleFilters(record);
  const effect = parseEffect(record, vehicleFilters, location?.type === 'point');
  const validity = parseValidity(record);
  return effect && validity && {cause: parseCause(record), effect, validity, vehicleFilters};
}

function parseSituation(situation: XmlElement): SituationRecord[] {
  const isReal = findTexts(situation, 'informationStatus').every(status => status === 'real');
  return findElements(situation, 'situationRecord').map(record => {
    const location = parseLocation(record);
    return {id: record.attributes.id ?? '', impact: isReal ? parseImpact(record, location) : null, location};
  });
}

/** Parses a DATEX II SituationPublication of version 2 or 3, and throws for any other document. */
export async function parseSituations(xml: string): Promise<SituationRecord[]> {
  const records: SituationRecord[] = [];
  const publicationTypes: string[] = [];
  for await (const element of readXmlElements(xml, ELEMENT_NAMES)) {
    if (element.name === 'situation') records.push(...parseSituation(element));
    else publicationTypes.push(getElementType(element));
  }
  // The Flemish publisher omits the type.
  if (!publicationTypes.some(type => type === 'SituationPublication' || type === '')) {
    throw new Error(
      `Expected a DATEX II SituationPublication, got ${publicationTypes.join() || 'no publication'}`,
    );
  }
  return records;
}
