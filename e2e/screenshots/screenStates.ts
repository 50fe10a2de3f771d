import type {ScreenName} from '@/shared/navigation/screenParams';

/** The states of one request. `prefix` tells a screen's requests apart. */
const listRequestStates = (prefix = '') => ['loading', 'error', 'offline'].map(state => prefix + state);

const REQUEST_STATES = ['default', ...listRequestStates()];
const LIST_STATES = [...REQUEST_STATES, 'empty', 'trial-expired', 'long-content'];
const PLAN_STATES = [...listRequestStates('plan-'), 'start-gap'];

/**
 * Every state that needs a screenshot. A screen that reads only the phone's cache has no request states.
 * In `missing`, a sync has removed the screen's entity. In `invalid`, a form shows validation errors.
 */
export const SCREEN_STATES: Record<ScreenName, string[]> = {
  SignIn: [...REQUEST_STATES, 'invalid', 'session-expired', 'language-sheet'],
  EmailEntry: ['sign-up', 'password-reset', ...listRequestStates()],
  CodeEntry: ['sign-up', 'password-reset', ...listRequestStates()],
  NewAccount: REQUEST_STATES,
  NewPassword: REQUEST_STATES,
  TeamSetup: [...REQUEST_STATES, 'join', 'refused-pod-sheet'],

  Today: [...LIST_STATES, ...PLAN_STATES, 'driving-bans'],
  Orders: [...LIST_STATES, 'no-matches', 'archive-search'],
  Routes: LIST_STATES,
  Assistant: [...LIST_STATES, ...listRequestStates('answer-'), 'permission-denied', 'topic-sheet'],
  More: [...LIST_STATES, 'confirmation'],

  RoutePreview: [
    ...REQUEST_STATES,
    'permission-denied',
    'long-content',
    'start-gap',
    'address-search',
    ...listRequestStates('search-'),
    'search-empty',
    'search-no-matches',
    'map-pin',
  ],
  Navigation: [
    ...REQUEST_STATES,
    'permission-denied',
    'long-content',
    'missing',
    'plan-offline',
    'start-gap',
    'driving-bans',
    'trip-sheet',
    'landscape',
    'landscape-long-content',
  ],
  FuelStations: [...REQUEST_STATES, 'empty', 'long-content', 'missing'],

  StopDetail: [
    'pickup',
    'delivery',
    'done',
    'offline',
    'permission-denied',
    'trial-expired',
    'long-content',
    'missing',
    'pickup-scanner',
    'delivery-scanner',
    'barcode-list',
    'unscanned-sheet',
  ],
  StopFailure: ['default', 'error', 'invalid', 'missing'],
  PodCapture: [
    'default',
    'error',
    'invalid',
    'offline',
    'permission-denied',
    'location-denied',
    'long-content',
    'camera',
  ],
  PodDetail: [...REQUEST_STATES, ...listRequestStates('share-'), 'long-content', 'missing', 'photo-viewer'],
  DaySummary: ['default', 'offline', 'long-content', 'missing'],

  OrderDetail: [
    'default',
    ...listRequestStates('scan-'),
    'trial-expired',
    'long-content',
    'missing',
    'delivered',
    'failed',
    'route-sheet',
    'barcode-list',
  ],
  OrderEditor: ['default', 'empty', 'error', 'invalid', 'long-content', 'barcode-list', 'discard-sheet'],
  InvoiceScan: [
    'default',
    ...listRequestStates('upload-'),
    'offline',
    'permission-denied',
    'trial-expired',
    'camera',
    'unreadable',
    'review',
    'uncertain',
    'viewer',
  ],

  RoutePlanner: [
    ...LIST_STATES,
    'missing',
    'address-search',
    'options',
    'optimized',
    'order-picker',
    'driver-sheet',
    'stop-sheet',
  ],
  RouteDetail: ['default', ...PLAN_STATES, 'trial-expired', 'long-content', 'missing'],
  CostSummary: ['default', 'empty', 'long-content', 'missing'],

  Vehicles: LIST_STATES,
  VehicleEditor: [...REQUEST_STATES, 'scrolled'],
  Team: [...REQUEST_STATES, 'trial-expired', 'long-content', 'member-sheet'],
  TeamName: REQUEST_STATES,
  DeleteTeam: [...REQUEST_STATES, 'long-content'],
  Settings: ['default', 'trial-expired', 'long-content', 'scrolled', 'vehicle-sheet'],
  FuelPrices: REQUEST_STATES,
  UserName: REQUEST_STATES,
  ChangePassword: REQUEST_STATES,
  About: ['default'],
  DeleteAccount: [...REQUEST_STATES, 'owner'],
  SyncStatus: [...REQUEST_STATES, 'long-content', 'refused'],
};
