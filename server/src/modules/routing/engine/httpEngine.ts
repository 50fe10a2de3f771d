import {z} from 'zod';
import type {Region} from '../../../region/repository';
import {
  createUnavailableError,
  EngineRefusalError,
  getActionTimeoutMs,
  type EngineAction,
  type RoutingEngine,
} from './routingEngine';

const refusalSchema = z.object({error_code: z.number(), error: z.string()});

async function postAction(baseUrl: string, action: EngineAction, request: object): Promise<unknown> {
  const response = await fetch(`${baseUrl.replace(/\/$/, '')}/${action}`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(request),
    signal: AbortSignal.timeout(getActionTimeoutMs(action)),
  });
  if (response.ok) return response.json();
  if (response.status !== 400) throw new Error(`Valhalla answered ${action} with status ${response.status}`);

  const refusal = refusalSchema.parse(await response.json());
  throw new EngineRefusalError(refusal.error_code, refusal.error);
}

/** Sends each action to the Valhalla service at `baseUrl`, which must serve the graph of the active region. */
export function createHttpEngine(baseUrl: string): RoutingEngine {
  return {
    async runAction<Response>(_region: Region, action: EngineAction, request: object) {
      try {
        return (await postAction(baseUrl, action, request)) as Response;
      } catch (error) {
        if (error instanceof EngineRefusalError) throw error;
        throw createUnavailableError('The service at VALHALLA_URL is unavailable', error);
      }
    },
    close: () => Promise.resolve(),
  };
}
