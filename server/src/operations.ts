import type {Operation} from './http/operation';
import {accountOperations} from './modules/accounts/router';
import {assistantOperations} from './modules/assistant/router';
import {authOperations} from './modules/auth/router';
import {fuelOperations} from './modules/fuel/router';
import {geocodeOperations} from './modules/geocode/router';
import {healthOperations} from './modules/health/router';
import {planningOperations} from './modules/planning/router';
import {podOperations} from './modules/pods/router';
import {routingOperations} from './modules/routing/router';
import {scanOperations} from './modules/scans/router';
import {syncOperations} from './modules/sync/router';
import {teamOperations} from './modules/teams/router';
import {tileOperations} from './modules/tiles/router';
import {vehicleOperations} from './modules/vehicles/router';

export const operations: Operation[] = [
  ...healthOperations,
  ...authOperations,
  ...accountOperations,
  ...teamOperations,
  ...vehicleOperations,
  ...syncOperations,
  ...podOperations,
  ...scanOperations,
  ...geocodeOperations,
  ...routingOperations,
  ...planningOperations,
  ...fuelOperations,
  ...assistantOperations,
  ...tileOperations,
];
