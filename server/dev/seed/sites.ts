import {getItem} from '@domain/arrays';
import type {Place} from '@domain/place';
import type {Dependencies} from '../../src/dependencies';
import {findRegionPlaces} from '../regionPlaces';
import {COMPANIES, DEPOT} from '../sample-region/landmarks';

const SAMPLE_SITES = {depot: DEPOT, ...COMPANIES};

export type SiteName = keyof typeof SAMPLE_SITES;
export type Sites = Record<SiteName, Place & {name: string}>;

let cachedSites: Promise<Sites> | undefined;

/** On a real extract, the sample companies keep their names and move to its roads. */
async function locateSites(dependencies: Dependencies): Promise<Sites> {
  const places = await findRegionPlaces(dependencies);
  if (!places?.length) return SAMPLE_SITES;
  const entries = Object.entries(SAMPLE_SITES).map(([siteName, {name}], index) => [
    siteName,
    {...getItem(places, index % places.length), name},
  ]);
  return Object.fromEntries(entries) as Sites;
}

/** Locates the sites once, because the region does not change while the dev server runs. */
export function getSeedSites(dependencies: Dependencies): Promise<Sites> {
  return (cachedSites ??= locateSites(dependencies));
}
