import type {NavigationContainerRef} from '@react-navigation/native';
import {HOUR_MS} from '@domain/time';
import {useSession} from '@/entities/user/model/useSession';
import type {ScreenParams} from '@/shared/navigation/screenParams';
import {useServices} from '@/shared/services/services';
import {createMemberStorage} from '@/shared/storage/memberStorage';
import {createGuidanceStorage} from './guidanceStorage';

const MAX_INTERRUPTION_MS = 12 * HOUR_MS;

/** Returns a function that reopens Navigation if the process was killed during guidance. */
export function useResumeNavigation(navigation: NavigationContainerRef<ScreenParams>): () => void {
  const {clock, storage} = useServices();
  const {session: account} = useSession();

  async function resumeNavigation(): Promise<void> {
    if (!account?.team) return;
    const memberStorage = createMemberStorage(storage, account.user.id, account.team.id);
    const {loadSession, saveSession} = createGuidanceStorage(memberStorage);
    const session = await loadSession();
    if (!session?.isRunning || clock.getNow().getTime() - session.savedAtMs > MAX_INTERRUPTION_MS) return;
    // Guidance does not start for a route that has ended meanwhile, so it would never clear the flag.
    await saveSession({...session, isRunning: false});
    const isOnFirstScreen = navigation.isReady() && !navigation.canGoBack();
    if (isOnFirstScreen) navigation.navigate('Navigation', {routeId: session.routeId});
  }

  return () => void resumeNavigation();
}
