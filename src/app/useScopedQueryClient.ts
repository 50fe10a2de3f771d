import {focusManager, onlineManager, type QueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {createQueryClient} from '@/shared/api/queryClient';
import {useIsOnline} from '@/shared/services/useIsOnline';

/** Returns a cache that lives as long as the component, and refetches on reconnect and on foreground. */
export function useScopedQueryClient(): QueryClient {
  const [queryClient] = useState(createQueryClient);
  const isOnline = useIsOnline();

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return queryClient;
}
