// One row per operation of openapi.json, and for POST /sync one per mutation type:
// [access, outcome after the trial, outcome for the only member of another team, valid input for a team fixture]
import {randomUUID} from 'node:crypto';
import {createOrderStop} from '@domain/order';
import * as mutations from '../../../test/factories/mutation';
import {buildRecordPod, buildRecordScan} from '../../../test/factories/pod';
import {TEST_NOW} from '../../../test/factories/time';
import {buildVehicle} from '../../../test/factories/vehicle';
import {COMPANIES, DEPOT} from '../../dev/sample-region/landmarks';
import {createImage} from '../pods/podSupport';
import {buildRouteRequest} from '../support/routeRequest';
import {TEST_PASSWORD} from '../support/testServer';
import {OPERATIONS} from './openApi';

const SUCCESS = 'success';
const EXPIRED = '403 trial_expired';
const NOT_FOUND = '404 not_found';

const POSITION = {lat: DEPOT.lat, lon: DEPOT.lon};
const NAME = {name: 'New name'};
const PASSWORD = {password: TEST_PASSWORD};
const CURRENT_PASSWORD = {currentPassword: TEST_PASSWORD};
const CODE_REQUEST = {email: 'new@example.com', purpose: 'signUp', locale: 'en'};
const QUESTION = {text: 'Where is the cheapest fuel?', position: POSITION};
const IMAGE = {files: {image: await createImage(400, 400).jpeg().toBuffer()}};
const ROUTE_REQUEST = buildRouteRequest([POSITION, COMPANIES.paintFactory], {
  driverHours: {continuousDrivingMin: 0, dailyDrivingMin: 0, dutyMin: 0},
});

const buildEmptyInput = () => ({});
const buildPlanInput = ({route, order}) => ({body: {fields: route, stops: route.stops, orders: [order]}});
const getColleagueId = ({colleague}) => ({userId: colleague.user.id});
const getVehicleId = ({unusedVehicle}) => ({vehicleId: unusedVehicle.id});

async function buildEmailCodeInput(fixture, email = fixture.caller.user.email) {
  return {body: {...(await fixture.createEmailCode(email)), ...NAME, ...PASSWORD, locale: 'en'}};
}

// prettier-ignore
export const OPERATION_TABLE = {
  getHealth: ['public', SUCCESS, SUCCESS, buildEmptyInput],
  signIn: ['public', SUCCESS, SUCCESS, ({caller}) => ({body: {email: caller.user.email, ...PASSWORD}})],
  sendEmailCode: ['public', SUCCESS, SUCCESS, () => ({body: CODE_REQUEST})],
  openEmailLink: ['public', SUCCESS, SUCCESS, () => ({query: {...CODE_REQUEST, code: '12345678'}})],
  verifyEmailCode: ['public', SUCCESS, SUCCESS, buildEmailCodeInput],
  signUp: ['public', SUCCESS, SUCCESS, fixture => buildEmailCodeInput(fixture, `${randomUUID()}@example.com`)],
  resetPassword: ['public', SUCCESS, SUCCESS, buildEmailCodeInput],

  signOut: ['account', SUCCESS, SUCCESS, buildEmptyInput],
  getSession: ['account', SUCCESS, SUCCESS, buildEmptyInput],
  renameUser: ['driver', EXPIRED, SUCCESS, () => ({body: NAME})],
  setLocale: ['account', SUCCESS, SUCCESS, () => ({body: {locale: 'pl'}})],
  changePassword: ['account', SUCCESS, SUCCESS, () => ({body: {...CURRENT_PASSWORD, ...PASSWORD}})],
  deleteAccount: ['account', SUCCESS, '409 last_owner', () => ({body: CURRENT_PASSWORD})],
  getAccountDeletion: ['public', SUCCESS, SUCCESS, fixture => ({query: getColleagueId(fixture)})],

  createTeam: ['withoutTeam', SUCCESS, '409 already_member', () => ({body: NAME})],
  joinTeam: ['withoutTeam', EXPIRED, '409 already_member', ({inviteCode}) => ({body: {inviteCode}})],
  renameTeam: ['owner', EXPIRED, SUCCESS, () => ({body: NAME})],
  setFuelPrices: ['dispatcher', EXPIRED, SUCCESS, ({team}) => ({body: {...team.fuelPrices, diesel: 2}})],
  exportTeam: ['owner', SUCCESS, SUCCESS, buildEmptyInput],
  deleteTeam: ['owner', SUCCESS, '422 team_name_mismatch', ({team}) => ({body: {name: team.name}})],
  listTeamMembers: ['driver', SUCCESS, SUCCESS, buildEmptyInput],
  getInviteCode: ['owner', SUCCESS, SUCCESS, buildEmptyInput],
  rotateInviteCode: ['owner', EXPIRED, SUCCESS, buildEmptyInput],
  leaveTeam: ['driver', SUCCESS, '409 last_owner', buildEmptyInput],
  setMemberRole: ['owner', EXPIRED, NOT_FOUND, fixture => ({params: getColleagueId(fixture), body: {role: 'dispatcher'}})],
  transferOwnership: ['owner', EXPIRED, NOT_FOUND, fixture => ({body: getColleagueId(fixture)})],
  removeMember: ['owner', EXPIRED, NOT_FOUND, fixture => ({params: getColleagueId(fixture)})],

  listVehicles: ['driver', SUCCESS, SUCCESS, buildEmptyInput],
  // IDs are scoped by team, so the other team gets a vehicle of its own.
  saveVehicle: ['dispatcher', EXPIRED, SUCCESS, fixture => ({params: getVehicleId(fixture), body: buildVehicle()})],
  deleteVehicle: ['dispatcher', EXPIRED, NOT_FOUND, fixture => ({params: getVehicleId(fixture)})],
  setDefaultVehicle: ['driver', EXPIRED, NOT_FOUND, fixture => ({body: getVehicleId(fixture)})],

  synchronize: ['driver', SUCCESS, SUCCESS, () => buildSyncInput([])],
  restoreArchivedRoutes: ['driver', SUCCESS, SUCCESS, () => ({body: {query: 'Customer'}})],
  uploadPodPhoto: ['driver', SUCCESS, NOT_FOUND, ({pendingPhoto}) => ({params: pendingPhoto, ...IMAGE})],
  getPodPhoto: ['driver', SUCCESS, NOT_FOUND, ({photo}) => ({params: photo})],
  getPodPdf: ['driver', SUCCESS, NOT_FOUND, ({photo}) => ({params: photo, query: {}})],
  createScan: ['driver', EXPIRED, SUCCESS, () => IMAGE],
  getScanImage: ['driver', SUCCESS, NOT_FOUND, ({scan}) => ({params: {scanId: scan.id}})],

  searchAddresses: ['driver', SUCCESS, SUCCESS, () => ({query: {q: DEPOT.address, ...POSITION}})],
  reverseGeocode: ['driver', SUCCESS, SUCCESS, () => ({query: POSITION})],
  calculateRoute: ['driver', SUCCESS, SUCCESS, () => ({body: ROUTE_REQUEST})],
  previewPlan: ['driver', EXPIRED, '404 vehicle_not_found', buildPlanInput],
  optimizePlan: ['driver', EXPIRED, '404 vehicle_not_found', buildPlanInput],
  searchFuelStations: ['driver', SUCCESS, NOT_FOUND, ({route}) => ({query: {routeId: route.id, ...POSITION}})],
  getTileMetadata: ['account', SUCCESS, SUCCESS, buildEmptyInput],
  getTile: ['account', SUCCESS, SUCCESS, () => ({params: {z: 8, x: 137, y: 88}, query: {}})],

  askAssistant: ['driver', EXPIRED, SUCCESS, ({exchangeId}) => ({body: {...QUESTION, exchangeId}})],
  listChatMessages: ['driver', SUCCESS, SUCCESS, buildEmptyInput],
  deleteChatMessages: ['driver', SUCCESS, SUCCESS, buildEmptyInput],
  listChatTopics: ['driver', SUCCESS, SUCCESS, () => ({query: {}})],
};

const buildScanMutation = ({route, order}) => buildRecordScan(route, order.pickup, 'PALLET-1');

function buildRouteUpdate({route, draftOrder}) {
  const stops = ['pickup', 'delivery'].map(kind => createOrderStop(draftOrder, kind));
  return {
    ...mutations.buildInsertStops(route, stops, route.stops[0].id),
    fields: mutations.buildCreateRoute(route).fields,
  };
}

/** [outcome for another driver of the team, outcome for the owner of another team, valid mutation] */
// prettier-ignore
export const MUTATION_TABLE = {
  saveOrder: ['403 forbidden', SUCCESS, ({order, scan}) => mutations.buildSaveOrder(order, {notes: '', sourceScanId: scan.id})],
  deleteOrder: ['403 forbidden', SUCCESS, ({draftOrder}) => mutations.buildDeleteOrder(draftOrder)],
  createRoute: ['404 order_not_found', '404 order_not_found', ({unsavedRoute}) => mutations.buildCreateRoute(unsavedRoute)],
  updateRoute: ['403 forbidden', NOT_FOUND, buildRouteUpdate],
  startRoute: ['403 forbidden', NOT_FOUND, ({route}) => mutations.buildStartRoute(route)],
  cancelRoute: ['403 forbidden', NOT_FOUND, ({route}) => mutations.buildCancelRoute(route)],
  recordStopEvent: ['403 forbidden', NOT_FOUND, ({route, order}) => mutations.buildStopEvent(route, order.pickup, mutations.REFUSED)],
  recordScan: ['403 forbidden', NOT_FOUND, buildScanMutation],
  removeScan: ['403 forbidden', NOT_FOUND, fixture => ({...buildScanMutation(fixture), type: 'removeScan'})],
  recordPod: ['403 forbidden', NOT_FOUND, ({route, order, photo}) => buildRecordPod(route, order, {photoIds: [photo.photoId]})],
  reportEtas: ['403 forbidden', NOT_FOUND, ({route}) => mutations.buildEtaReport(route, TEST_NOW)],
};

function buildSyncInput(bodies) {
  return {body: {deviceId: 'test-device', cursor: null, mutations: bodies.map(mutations.buildMutation)}};
}

function createCase(name, operationId, [access, expiredOutcome, otherTeamOutcome, buildInput]) {
  const operation = OPERATIONS.find(candidate => candidate.operationId === operationId);
  return {name, operation, access, expiredOutcome, otherTeamOutcome, buildInput};
}

export const MUTATION_CASES = Object.entries(MUTATION_TABLE).map(
  ([type, [colleagueOutcome, otherTeamOutcome, buildBody]]) => {
    const buildInput = fixture =>
      buildSyncInput([{...buildBody(fixture), createdAt: fixture.clock.getNow().toISOString()}]);
    const row = ['driver', EXPIRED, otherTeamOutcome, buildInput];
    return {...createCase(`mutation ${type}`, 'synchronize', row), colleagueOutcome};
  },
);

export const CASES = [
  ...Object.entries(OPERATION_TABLE).map(([operationId, row]) => createCase(operationId, operationId, row)),
  ...MUTATION_CASES,
];
