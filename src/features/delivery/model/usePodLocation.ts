import {useEffect, useState} from 'react';
import type {LocationFix} from '@domain/locationFix';
import type {PodLocation} from '@domain/pod';
import {useServices} from '@/shared/services/services';
import {usePermission} from '@/shared/services/usePermission';

/** Keeps the most accurate fix since mounting, because the signal often fades when the driver walks indoors. */
export function usePodLocation() {
  const services = useServices();
  const permission = usePermission('location');
  const [location, setLocation] = useState<PodLocation | null>(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (permission !== 'granted') return;
    const storeFix = ({lat, lon, accuracyM}: LocationFix) =>
      setLocation(best => (best && best.accuracyM <= accuracyM ? best : {lat, lon, accuracyM}));
    void services.location.getCurrentFix().then(fix => (fix ? storeFix(fix) : setHasTimedOut(true)));
    return services.location.watchFixes(storeFix);
  }, [permission, services]);

  const isDenied = permission === 'denied';
  return {
    location,
    isDenied,
    isSearching: !location && !hasTimedOut && !isDenied,
    openSettings: () => void services.permissions.openSettings(),
  };
}

export type PodLocationState = ReturnType<typeof usePodLocation>;
