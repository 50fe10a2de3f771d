import {Actor} from '@valhallajs/valhallajs';
import type {EngineAction} from '../modules/routing/engine/routingEngine';
import {createValhallaConfig} from '../modules/routing/engine/valhallaConfig';
import {lowerProcessPriority} from '../processPriority';

export interface ValhallaTask {
  tileDirectory: string;
  action: EngineAction;
  request: object;
}

export type ValhallaResult = {response: unknown} | {refusal: {code: number; message: string}};

const METHOD_NAMES = {
  route: 'route',
  trace_route: 'traceRoute',
  trace_attributes: 'traceAttributes',
  locate: 'locate',
  sources_to_targets: 'matrix',
} as const satisfies Record<EngineAction, keyof Actor>;

// One per process: a garbage-collected Actor can pass its graph to the next.
let actor: Actor | undefined;

export default async function runTask({
  tileDirectory,
  action,
  request,
}: ValhallaTask): Promise<ValhallaResult> {
  // A process that receives a matrix receives nothing else.
  if (!actor && action === 'sources_to_targets') lowerProcessPriority();
  actor ??= new Actor(createValhallaConfig(tileDirectory));
  try {
    return {response: await actor[METHOD_NAMES[action]](request)};
  } catch (error) {
    if (!(error instanceof Error && 'code' in error && typeof error.code === 'number')) throw error;
    return {refusal: {code: error.code, message: error.message}};
  }
}
