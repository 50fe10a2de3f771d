import {useMutation, useQuery} from '@tanstack/react-query';
import {z} from 'zod';
import type {Place} from '@domain/place';
import {useMemberStorage} from '@/shared/storage/memberStorage';
import {deserializeValue, serializeValue, type StoredFormat} from '@/shared/storage/storedFormat';

const STORAGE_KEY = 'lastRouteStart';
const STORED_FORMAT: StoredFormat<Place> = {
  schema: z.object({lat: z.number(), lon: z.number(), address: z.string(), timeZone: z.string()}),
  migrations: [],
};

/** The start point that the user last chose on this phone. */
export function useLastStart() {
  const storage = useMemberStorage();
  const {data: lastStart = null} = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: async () => deserializeValue(STORED_FORMAT, await storage.getItem(STORAGE_KEY)),
  });
  const {mutate: storeLastStart} = useMutation({
    mutationFn: (start: Place) => storage.setItem(STORAGE_KEY, serializeValue(STORED_FORMAT, start)),
  });
  return {lastStart, storeLastStart};
}
