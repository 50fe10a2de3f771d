// Valhalla times a road at its speed limit, which no vehicle averages between traffic lights. These tables replace
// that speed where the road network is dense. They are part of the graph, so routes and matrices agree.
//
// The speeds are planning values in km/h. They lie slightly above the averages that OpenStreetMapSpeeds (2022) reports
// for German, French and Polish cities, because Valhalla adds the time of each junction.

type Speed = number | null;
type RoadSpeeds = [
  motorway: Speed,
  trunk: Speed,
  primary: Speed,
  secondary: Speed,
  tertiary: Speed,
  unclassified: Speed,
  residential: Speed,
  service: Speed,
];

/** Null keeps the speed that Valhalla derives from the tags. */
function createSpeedTable(roadSpeeds: RoadSpeeds) {
  const [, trunk, primary, secondary, tertiary, unclassified, , service] = roadSpeeds;
  const linkSpeeds = [trunk, primary, primary, secondary, tertiary];
  return {
    way: roadSpeeds,
    link_exiting: linkSpeeds,
    link_turning: linkSpeeds,
    roundabout: roadSpeeds.map(() => unclassified),
    driveway: null,
    alley: service,
    parking_aisle: null,
    'drive-through': null,
  };
}

/** The content of Valhalla's `default_speeds_config`. An entry without a country applies everywhere. */
export const CITY_SPEEDS_CONFIG = [
  {
    urban: createSpeedTable([70, 45, 26, 24, 22, 18, 15, 10]),
    suburban: createSpeedTable([null, 65, 32, 30, 28, 22, 18, 10]),
    rural: createSpeedTable([null, null, null, null, null, null, null, null]),
  },
];
