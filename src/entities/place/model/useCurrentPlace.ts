import {useCallback, useState} from 'react';
import {useServices} from '@/shared/services/services';
import type {NamedPlace} from './namedPlace';
import {useDescribePoint} from './useDescribePoint';

export type LocationStatus = 'idle' | 'locating' | 'denied' | 'unavailable';

/** `findCurrentPlace` prompts for the permission. When it resolves to null, `locationStatus` gives the cause. */
export function useCurrentPlace() {
  const {location, permissions} = useServices();
  const describePoint = useDescribePoint();
  const [locationStatus, setLocationStatus] = useState<LocationStatus>('idle');

  const findCurrentPlace = useCallback(async (): Promise<NamedPlace | null> => {
    setLocationStatus('locating');
    if (!(await permissions.request('location'))) {
      setLocationStatus('denied');
      return null;
    }
    const fix = await location.getCurrentFix();
    const place = fix && (await describePoint(fix));
    setLocationStatus(place ? 'idle' : 'unavailable');
    return place;
  }, [describePoint, location, permissions]);

  return {findCurrentPlace, locationStatus};
}
