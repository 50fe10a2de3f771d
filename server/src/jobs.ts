import {DAY_MS, HOUR_MS, MINUTE_MS} from '@domain/time';
import {deleteExpiredRateLimits} from './http/rateLimit';
import type {Job} from './jobScheduler';
import {deleteExpiredEmailCodes} from './modules/auth/emailCodes';
import {deleteExpiredSessions} from './modules/auth/sessions';
import {fuelPollingJob} from './modules/fuel/prices/pollFuelFeeds';
import {compactOldPlans} from './modules/routes/compactPlans';
import {PLAN_RETRY_DELAY_MS, processDuePlanRequests} from './modules/routes/planRequests';
import {deleteExpiredScans} from './modules/scans/service';
import {archiveOldRoutes} from './modules/sync/archive';
import {pruneMutationResults} from './modules/sync/mutationResults';
import {pruneTombstones} from './modules/sync/pruneTombstones';
import {trafficPollingJob} from './modules/traffic/pollTrafficFeeds';
import {reportOutdatedRegion} from './region/reportOutdatedRegion';

export const jobs: Job[] = [
  {name: 'deleteExpiredRateLimits', intervalMs: HOUR_MS, run: deleteExpiredRateLimits},
  {name: 'deleteExpiredEmailCodes', intervalMs: HOUR_MS, run: deleteExpiredEmailCodes},
  {name: 'deleteExpiredSessions', intervalMs: HOUR_MS, run: deleteExpiredSessions},
  {name: 'deleteExpiredScans', intervalMs: HOUR_MS, run: deleteExpiredScans},
  {name: 'processDuePlanRequests', intervalMs: PLAN_RETRY_DELAY_MS, run: processDuePlanRequests},
  {name: 'compactOldPlans', intervalMs: MINUTE_MS, run: compactOldPlans},
  {name: 'archiveOldRoutes', intervalMs: 15 * MINUTE_MS, run: archiveOldRoutes},
  {name: 'pruneTombstones', intervalMs: DAY_MS, run: pruneTombstones},
  {name: 'pruneMutationResults', intervalMs: DAY_MS, run: pruneMutationResults},
  {name: 'reportOutdatedRegion', intervalMs: DAY_MS, run: reportOutdatedRegion},
  trafficPollingJob,
  fuelPollingJob,
];
