import type {LatLon} from '@domain/geometry';
import {DAY_MS, formatInstant} from '@domain/time';

export interface SimulatedEvent {
  kind: keyof typeof RECORD_TEMPLATES;
  /** In the direction of travel. */
  points: readonly LatLon[];
  createdAt: Date;
}

const RECORD_TEMPLATES = {
  roadworks: {
    type: 'MaintenanceWorks',
    impact: '<sit:delays><sit:delayTimeValue>50</sit:delayTimeValue></sit:delays>',
    details: '<sit:roadMaintenanceType>resurfacingWork</sit:roadMaintenanceType>',
  },
  jam: {
    type: 'AbnormalTraffic',
    impact: '<sit:delays><sit:delayTimeValue>1500</sit:delayTimeValue></sit:delays>',
    details: '<sit:abnormalTrafficType>stationaryTraffic</sit:abnormalTrafficType>',
  },
  closure: {
    type: 'RoadOrCarriagewayOrLaneManagement',
    impact: '<sit:capacityRemaining>0</sit:capacityRemaining>',
    details: `<sit:complianceOption>mandatory</sit:complianceOption>
      <sit:roadOrCarriagewayOrLaneManagementType>roadClosed</sit:roadOrCarriagewayOrLaneManagementType>`,
  },
};

function formatSituation({kind, points, createdAt}: SimulatedEvent, index: number): string {
  const {type, impact, details} = RECORD_TEMPLATES[kind];
  // Backdated, so that the event also applies when the app's clock is behind the server's.
  const startsAt = formatInstant(createdAt.getTime() - DAY_MS);
  return `
  <sit:situation id="situation-${index}">
    <sit:headerInformation><com:informationStatus>real</com:informationStatus></sit:headerInformation>
    <sit:situationRecord xsi:type="sit:${type}" id="record-${index}" version="1">
      <sit:situationRecordCreationTime>${createdAt.toISOString()}</sit:situationRecordCreationTime>
      <sit:situationRecordVersionTime>${createdAt.toISOString()}</sit:situationRecordVersionTime>
      <sit:probabilityOfOccurrence>certain</sit:probabilityOfOccurrence>
      <sit:validity>
        <com:validityStatus>definedByValidityTimeSpec</com:validityStatus>
        <com:validityTimeSpecification>
          <com:overallStartTime>${startsAt}</com:overallStartTime>
        </com:validityTimeSpecification>
      </sit:validity>
      <sit:impact>${impact}</sit:impact>
      <sit:locationReference xsi:type="loc:LinearLocation">
        <loc:gmlLineString srsName="WGS 84">
          <loc:posList>${points.map(({lat, lon}) => `${lat} ${lon}`).join(' ')}</loc:posList>
        </loc:gmlLineString>
      </sit:locationReference>
      ${details}
    </sit:situationRecord>
  </sit:situation>`;
}

/** Returns a DATEX II version 3 document. */
export function formatSituationPublication(events: readonly SimulatedEvent[], now: Date): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<d2:payload xsi:type="sit:SituationPublication" lang="en" modelBaseVersion="3"
  xmlns:d2="http://datex2.eu/schema/3/d2Payload" xmlns:com="http://datex2.eu/schema/3/common"
  xmlns:sit="http://datex2.eu/schema/3/situation" xmlns:loc="http://datex2.eu/schema/3/locationReferencing"
  xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance">
  <com:publicationTime>${now.toISOString()}</com:publicationTime>
  <com:publicationCreator>
    <com:country>de</com:country><com:nationalIdentifier>Gabarit simulator</com:nationalIdentifier>
  </com:publicationCreator>${events.map(formatSituation).join('')}
</d2:payload>`;
}
