import {useStore} from 'zustand';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {SessionState, SessionStore} from './sessionStore';

const [SessionStoreProvider, useSessionStore] = createRequiredContext<SessionStore>('SessionStore');
export {SessionStoreProvider};

export function useSession(): SessionState {
  return useStore(useSessionStore());
}
