import axios from 'axios';
import type {LatLon} from '@domain/geometry';
import type {Instant} from '@domain/time';

export interface DevState {
  now: Instant;
  /** Where the simulated vehicle starts. */
  depot: LatLon | null;
}

export async function fetchDevState(apiUrl: string): Promise<DevState> {
  return (await axios.get<DevState>(`${apiUrl}/dev/state`)).data;
}
