import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {z} from 'zod';
import {useMemberStorage} from '@/shared/storage/memberStorage';
import {deserializeValue, serializeValue, type StoredFormat} from '@/shared/storage/storedFormat';
import type {NamedPlace} from './namedPlace';

const STORAGE_KEY = 'recentPlaces';
const QUERY_KEY = [STORAGE_KEY];
const MAX_PLACE_COUNT = 30;

const STORED_FORMAT: StoredFormat<NamedPlace[]> = {
  schema: z.array(
    z.object({
      lat: z.number(),
      lon: z.number(),
      address: z.string(),
      timeZone: z.string(),
      name: z.string(),
      detail: z.string(),
    }),
  ),
  migrations: [],
};

/** The places that the user chose on this phone, latest first. Undefined until they are read from storage. */
export function useRecentPlaces() {
  const storage = useMemberStorage();
  const queryClient = useQueryClient();
  const readPlaces = async () => deserializeValue(STORED_FORMAT, await storage.getItem(STORAGE_KEY)) ?? [];

  const {data: recentPlaces} = useQuery({queryKey: QUERY_KEY, queryFn: readPlaces});
  const {mutate: updatePlaces} = useMutation({
    scope: {id: STORAGE_KEY},
    async mutationFn(update: (places: NamedPlace[]) => NamedPlace[]) {
      const places = update(await readPlaces()).slice(0, MAX_PLACE_COUNT);
      await storage.setItem(STORAGE_KEY, serializeValue(STORED_FORMAT, places));
      queryClient.setQueryData(QUERY_KEY, places);
    },
  });

  return {
    recentPlaces,
    addRecentPlace: (place: NamedPlace) => updatePlaces(places => [place, ...omitPlace(places, place)]),
    removeRecentPlace: (place: NamedPlace) => updatePlaces(places => omitPlace(places, place)),
  };
}

function omitPlace(places: NamedPlace[], {address}: NamedPlace): NamedPlace[] {
  return places.filter(place => place.address !== address);
}
