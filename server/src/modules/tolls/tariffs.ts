import {z} from 'zod';
import {includesRoad} from './roadRules';
import {TARIFF_FILES} from './tariffFiles';
import {countryTariffsSchema, type Scheme, type TollRoad} from './tariffSchema';

export interface TollNetwork {
  /** In matching order, each with the schemes that charge for it. */
  roads: (TollRoad & {schemes: Scheme[]})[];
  /** Schemes that also charge for segments that match no road. */
  countrywideSchemes: Scheme[];
}

/** Toll networks by ISO 3166-1 alpha-2 code. */
export type Tariffs = ReadonlyMap<string, TollNetwork>;

function parseTariffFile(name: string, content: unknown): [string, TollNetwork] {
  const {data: file, error} = countryTariffsSchema.safeParse(content);
  if (error) throw new Error(`Invalid tariff file "${name}":\n${z.prettifyError(error)}`);

  const {country, timeZone} = file;
  const schemes = file.schemes.map(scheme => ({country, timeZone, ...scheme}));
  const roads = file.roads.map(road => ({
    ...road,
    schemes: schemes.filter(scheme => includesRoad(scheme.roads, road)),
  }));
  return [country, {roads, countrywideSchemes: schemes.filter(scheme => !scheme.roads)}];
}

/** Validates and indexes `files`, which maps a name to the content of a country's tariff file. */
export function loadTariffs(files: Record<string, unknown> = TARIFF_FILES): Tariffs {
  const networks = new Map(Object.entries(files).map(([name, content]) => parseTariffFile(name, content)));
  for (const road of [...networks.values()].flatMap(network => network.roads)) {
    if (road.neighbor) networks.get(road.neighbor)?.roads.unshift(road);
  }
  return networks;
}
