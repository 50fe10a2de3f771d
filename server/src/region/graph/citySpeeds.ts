// Valhalla times a road at its speed limit, which no vehicle averages between traffic lights. These tables replace
// that speed where the road network is dense. They are part of the graph, so routes and matrices agree.
//
// The speeds are in km/h. They follow the averages that OpenStreetMapSpeeds (2022) measured for Berlin and for German,
// French and Polish cities. Those include the waiting at traffic lights, for which Valhalla adds almost no time.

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
    urban: createSpeedTable([70, 45, 23, 22, 21, 18, 15, 10]),
    suburban: createSpeedTable([null, 65, 28, 27, 26, 22, 17, 10]),
    rural: createSpeedTable([null, null, null, null, null, null, null, null]),
  },
];
