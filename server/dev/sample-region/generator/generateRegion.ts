import {createSeededRandom} from '@domain/random';
import {addAddressedBuildings} from './addresses';
import {addBridges} from './bridges';
import {addFields} from './fields';
import {addInterchanges} from './interchanges';
import {describeLandmarks} from './landmarkExport';
import {addLanduse} from './landuse';
import {addHamlets, addPlaceNodes} from './localities';
import {addMainLines} from './mainLines';
import {MapModel} from './mapModel';
import {NameRegistry} from './nameRegistry';
import {addCompanies, addTownHalls} from './occupants';
import {convertToOsm} from './osmExport';
import {addRestrictions} from './restrictions';
import {addServiceAreas} from './serviceAreas';
import {addRuralRoads, addStreets} from './streets';
import {addThroughRoads} from './throughRoads';
import {addVegetation} from './vegetation';
import {addVillages} from './villages';
import {addWaters} from './waters';

const GEOMETRY_SEED = 1;
const NAME_SEED = 2;

/** Returns the same OSM data and landmarks on every call. Each stage avoids what the earlier ones added. */
export function generateRegion() {
  const random = createSeededRandom(GEOMETRY_SEED);
  const names = new NameRegistry(createSeededRandom(NAME_SEED));
  const map = new MapModel();
  const {network} = map;

  const river = addWaters(map, random);
  const mainLines = addMainLines(network, random, river);
  const amenities = addServiceAreas(map, mainLines);
  addInterchanges(map, mainLines);
  const restrictions = addRestrictions(network, mainLines);
  const settlements = addVillages(network, random, names);
  addThroughRoads(network, random, names, settlements);

  addStreets(map, random, names, settlements);
  const buildings = addAddressedBuildings(map, random, settlements);
  const companies = addCompanies(network, buildings);
  const townHalls = addTownHalls(buildings);
  addPlaceNodes(map, random, settlements);

  addRuralRoads(map, random, settlements);
  addBridges(network);
  const hamlets = addHamlets(map, random, names, settlements);
  addLanduse(map, [...settlements, ...hamlets]);
  const getFarmlandDepth = addVegetation(map, hamlets);
  addFields(map, random, getFarmlandDepth);

  const {data, getNodeId} = convertToOsm(map);
  const landmarks = describeLandmarks({
    ...amenities,
    settlements,
    companies,
    townHalls,
    restrictions,
    eastbound: mainLines.eastbound,
    getNodeId,
  });
  return {map, data, landmarks};
}
