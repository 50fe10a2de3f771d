export function buildMapScene(overrides = {}) {
  return {
    lines: [],
    markers: [],
    camera: {mode: 'fit'},
    padding: {top: 0, right: 0, bottom: 0, left: 0},
    hasCenterPin: false,
    isDark: false,
    attribution: '© OpenStreetMap contributors',
    ...overrides,
  };
}

export function buildMapVehicle(overrides = {}) {
  return {
    lat: 52.5,
    lon: 13.4,
    headingDeg: 0,
    speedMps: 0,
    isEstimate: false,
    offsetM: null,
    turnOffsetM: null,
    ...overrides,
  };
}
