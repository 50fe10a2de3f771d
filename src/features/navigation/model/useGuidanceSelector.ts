import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {GuidanceSnapshot, GuidanceStore} from './guidanceStore';

export const [GuidanceStoreProvider, useGuidanceStore] =
  createRequiredContext<GuidanceStore>('GuidanceStore');

/** Renders again when the selection differs in a shallow comparison. */
export function useGuidanceSelector<Selection>(select: (snapshot: GuidanceSnapshot) => Selection): Selection {
  return useStore(useGuidanceStore(), useShallow(select));
}
