import {useStore} from 'zustand';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {SessionState, SessionStore} from './sessionStore';

export const [SessionStoreProvider, useSessionStore] = createRequiredContext<SessionStore>('SessionStore');

export function useSession(): SessionState {
  return useStore(useSessionStore());
}
