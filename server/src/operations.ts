import type {Operation} from './http/operation';
import {authOperations} from './modules/auth/router';
import {healthOperations} from './modules/health/router';
import {vehicleOperations} from './modules/vehicles/router';

export const operations: Operation[] = [...healthOperations, ...authOperations, ...vehicleOperations];
