import {MINUTE_MS} from '@domain/time';
import {hashText} from '../../hash';
import {defineOperation} from '../../http/operation';
import {consumeRateLimit} from '../../http/rateLimit';
import {optimizePlan} from './optimizePlan';
import {previewPlan} from './priceTour';
import {resolveDraft} from './resolveDraft';
import {optimizedPlanSchema, planDraftSchema, planPreviewSchema} from './schemas';

const OPTIMIZATION_LIMIT = {name: 'optimization', maxAttemptCount: 60, windowMs: 5 * MINUTE_MS};

export const planningOperations = [
  defineOperation({
    operationId: 'previewPlan',
    summary: 'Returns the plan and the ETAs of an unsaved route. A routing refusal has details.stopId',
    method: 'post',
    path: '/plans/preview',
    access: 'driver',
    body: planDraftSchema,
    response: planPreviewSchema,
    handleRequest: async (dependencies, {caller, body}) =>
      previewPlan(dependencies, await resolveDraft(dependencies.db, caller.team, body)),
  }),
  defineOperation({
    operationId: 'optimizePlan',
    summary:
      'Returns the cheapest feasible order found for the stops of an unsaved route, with its plan. Repeat the request after 409 optimization_running',
    method: 'post',
    path: '/plans/optimize',
    access: 'driver',
    body: planDraftSchema,
    response: optimizedPlanSchema,
    async handleRequest(dependencies, {caller, body}) {
      await consumeRateLimit(dependencies, OPTIMIZATION_LIMIT, caller.user.id);
      const input = await resolveDraft(dependencies.db, caller.team, body);
      const key = hashText(JSON.stringify([caller.team, input.vehicle, body])).toString('base64');
      return dependencies.optimizationRuns.joinRun(key, () => optimizePlan(dependencies, input));
    },
  }),
];
