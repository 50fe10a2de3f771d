import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useLayoutEffect, useState, type PropsWithChildren} from 'react';
import {AppState} from 'react-native';
import {createStore, useStore} from 'zustand';
import {indexById} from '@domain/sync/protocol';
import {useMember} from '@/entities/user/model/member';
import {ACCOUNT_QUERY_KEY} from '@/entities/user/model/useAccountRefresh';
import {useTeamMembers} from '@/entities/user/model/useTeamMembers';
import {FLEET_QUERY_KEY, useFleet} from '@/entities/vehicle/model/useFleet';
import {hasErrorCode} from '@/shared/api/apiError';
import {useApi} from '@/shared/api/useApi';
import {useServices} from '@/shared/services/services';
import {getMemberDirectory, useMemberStorage} from '@/shared/storage/memberStorage';
import {createPhotoStore} from '@/shared/sync/photoStore';
import {createSyncEngine, type SyncEngine} from '@/shared/sync/syncEngine';
import {startSyncScheduler} from '@/shared/sync/syncScheduler';
import {createSyncTransport} from '@/shared/sync/syncTransport';
import {SyncEngineProvider} from '@/shared/sync/useSync';

/** The engine outlives a change of the token, the role or the fleet, so it reads them from a store. */
function useMemberSyncEngine(): SyncEngine {
  const {clock, files, system} = useServices();
  const storage = useMemberStorage();
  const api = useApi();
  const member = useMember();
  const {vehicles} = useFleet();
  const [inputStore] = useState(() => createStore(() => ({api, member, vehicles})));
  useLayoutEffect(() => inputStore.setState({api, member, vehicles}), [api, inputStore, member, vehicles]);

  const [engine] = useState(() =>
    createSyncEngine({
      storage,
      clock,
      transport: request =>
        createSyncTransport(inputStore.getState().api, () => system.getDeviceId())(request),
      photoStore: createPhotoStore({
        files,
        directory: getMemberDirectory(member.user.id, member.team.id),
        getApi: () => inputStore.getState().api,
      }),
      getRuleContext() {
        const {
          member: {user, team, isReadOnly},
          vehicles: fleet = [],
        } = inputStore.getState();
        return {
          actor: user,
          trialExpiredAt: isReadOnly ? team.trialEndsAt : null,
          vehicles: indexById(fleet),
        };
      },
    }),
  );
  return engine;
}

/** Runs the sync of the signed-in member, and mounts `children` once the cache has been read. */
export function SyncScope({children}: PropsWithChildren) {
  const {connectivity} = useServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const engine = useMemberSyncEngine();
  const isLoaded = useStore(engine.store, state => state.isLoaded);
  const isRemoved = useStore(engine.store, state => hasErrorCode(state.error, 'team_required'));
  // Stores the members, so that routes name their drivers without a connection.
  useTeamMembers();

  useEffect(() => {
    if (isRemoved) void queryClient.invalidateQueries({queryKey: ACCOUNT_QUERY_KEY});
  }, [isRemoved, queryClient]);

  // `api` changes with the token, which resumes a scheduler that a 401 has paused.
  useEffect(() => startSyncScheduler(engine), [api, engine]);

  useEffect(
    () =>
      connectivity.subscribe(() => {
        if (connectivity.isOnline()) void engine.synchronize();
      }),
    [connectivity, engine],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') void engine.synchronize();
    });
    return () => subscription.remove();
  }, [engine]);

  // A new plan can result from an edited vehicle. Guidance takes the dimensions from the fleet, so a failed
  // download of the fleet is repeated after each sync.
  useEffect(
    () =>
      engine.store.subscribe(({entities, isSyncing, error}, previousState) => {
        const hasNewPlan = previousState.syncedAt !== null && entities.plans !== previousState.entities.plans;
        const hasSynced = previousState.isSyncing && !isSyncing && error === null;
        if (hasNewPlan || (hasSynced && queryClient.getQueryState(FLEET_QUERY_KEY)?.status === 'error'))
          void queryClient.invalidateQueries({queryKey: FLEET_QUERY_KEY});
      }),
    [engine, queryClient],
  );

  return <SyncEngineProvider value={engine}>{isLoaded ? children : null}</SyncEngineProvider>;
}
