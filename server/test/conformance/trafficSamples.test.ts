import fs from 'node:fs';
import path from 'node:path';
import {iso1A2Code} from '@rapideditor/country-coder';
import {afterAll, describe, expect, it} from 'vitest';
import {translatePoint} from '@domain/geometry';
import {parseSituations} from '../../src/modules/traffic/datex/parseSituations';

// The country polygons are generalised, and roads continue across borders.
const BORDER_TOLERANCE_M = 3000;

const directory = path.join(process.env.CONFORMANCE_DATA_DIRECTORY, 'traffic');
const samples = await Promise.all(
  fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith('.xml'))
    .map(fileName => ({fileName, xml: fs.readFileSync(path.join(directory, fileName), 'utf8')}))
    .filter(({xml}) => xml.includes('situationRecord'))
    .map(async sample => ({...sample, records: await parseSituations(sample.xml)})),
);

it('finds situation samples', () => {
  expect(samples).not.toHaveLength(0);
});

describe.each(samples)('$fileName', ({fileName, xml, records}) => {
  it('locates exactly the records that have coordinates', () => {
    const recordTexts = xml
      .replace(/<((?:\w+:)?alternativeRoute)\b.*?<\/\1>/gs, '')
      .match(/<((?:\w+:)?situationRecord)\s.*?<\/\1>/gs);

    expect(records.map(record => record.location !== null)).toEqual(
      recordTexts.map(text => /posList>|latitude>/.test(text)),
    );
  });

  it("places every record in its publisher's country", () => {
    for (const {location} of records.filter(record => record.location)) {
      const point = location.type === 'point' ? location.point : location.lines[0][0];
      const nearbyCountries = [0, 90, 180, 270]
        .map(bearingDeg => translatePoint(point, bearingDeg, BORDER_TOLERANCE_M))
        .map(({lat, lon}) => iso1A2Code([lon, lat]));

      expect(nearbyCountries).toContain(fileName.slice(0, 2).toUpperCase());
    }
  });
});

afterAll(() => {
  for (const {fileName, records} of samples) {
    const closureCount = records.filter(record => record.impact?.effect.type === 'closure').length;
    const unlocatedIds = records.filter(record => !record.location).map(record => record.id);
    process.stdout.write(
      `${fileName}: ${records.length} records, ${closureCount} closures, ${unlocatedIds.length} not located ${unlocatedIds.join(' ')}\n`,
    );
  }
});
