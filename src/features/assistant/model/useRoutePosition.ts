import {useEffect, useRef, useState} from 'react';
import type {LatLon} from '@domain/geometry';
import {useAssignedRoutes} from '@/entities/route/model/useRoutes';
import {useServices} from '@/shared/services/services';

/** Returns a function that gives the latest position while the user drives a route. It never prompts. */
export function useRoutePosition(): () => LatLon | undefined {
  const {location, permissions} = useServices();
  const isDriving = useAssignedRoutes().some(route => route.status === 'active');
  const [isGranted, setIsGranted] = useState(false);
  const positionRef = useRef<LatLon>(undefined);

  useEffect(() => void permissions.isGranted('location').then(setIsGranted), [permissions]);

  useEffect(() => {
    if (!isDriving || !isGranted) return;
    return location.watchFixes(({lat, lon}) => {
      positionRef.current = {lat, lon};
    });
  }, [isDriving, isGranted, location]);

  return () => (isDriving ? positionRef.current : undefined);
}
