import axios from 'axios';
import {measureLine, sliceLine} from '@domain/measuredLine';
import {encodePolyline} from '@domain/polyline';
import {getRoadAhead} from './drive/driveStore';

const MAX_EVENT_OFFSET_M = 8000;
const MAX_EVENT_LENGTH_M = 1500;

/** Publishes an event about halfway to the next stop, and returns its distance from the vehicle in metres. */
export async function addEventAhead(apiUrl: string, kind: 'jam' | 'closure'): Promise<number> {
  const points = getRoadAhead();
  if (!points) throw new Error('Start navigating first.');
  const line = measureLine(points);
  const startOffsetM = Math.min(MAX_EVENT_OFFSET_M, line.lengthM / 2);
  const endOffsetM = startOffsetM + Math.min(MAX_EVENT_LENGTH_M, line.lengthM / 5);
  await axios.post(`${apiUrl}/dev/traffic`, {
    kind,
    polyline: encodePolyline(sliceLine(line, startOffsetM, endOffsetM)),
  });
  return startOffsetM;
}

export async function clearEvents(apiUrl: string): Promise<void> {
  await axios.delete(`${apiUrl}/dev/traffic`);
}
