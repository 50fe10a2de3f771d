import type {Role} from '../account';
import type {ScanList} from '../checklist';
import type {Order, OrderFields, OrdersById} from '../order';
import type {Pod, PodFields} from '../pod';
import type {RouteFields, RouteRecord} from '../route';
import type {RouteStopFields, StopEta} from '../stop';
import type {StopEvent} from '../stopEvent';
import type {Instant} from '../time';
import type {Vehicle} from '../vehicle';
import type {StopEdit} from './stopEdits';

export type MutationBody =
  | {type: 'saveOrder'; orderId: string; fields: OrderFields}
  | {type: 'deleteOrder'; orderId: string}
  | {type: 'createRoute'; routeId: string; fields: RouteFields; stops: RouteStopFields[]}
  | {type: 'updateRoute'; routeId: string; fields: Partial<RouteFields>; stopEdits: StopEdit[]}
  | {type: 'startRoute'; routeId: string}
  | {type: 'cancelRoute'; routeId: string}
  | {type: 'recordStopEvent'; routeId: string; stopId: string; event: StopEvent}
  | {type: 'recordScan'; routeId: string; stopId: string; barcode: string}
  | {type: 'removeScan'; routeId: string; stopId: string; barcode: string}
  | {type: 'recordPod'; routeId: string; stopId: string; podId: string; fields: PodFields}
  | {type: 'reportEtas'; routeId: string; etas: StopEta[]};

/** `id` is chosen by the client, so that the server applies a repeated mutation once. */
export type Mutation = MutationBody & {id: string; createdAt: Instant};

export type MutationOfType<Type extends Mutation['type']> = Extract<Mutation, {type: Type}>;

export interface Actor {
  id: string;
  role: Role;
}

/** What a mutation reads. The app passes its cache, and the server the rows that the mutation refers to. */
export interface MutationContext {
  actor: Actor;
  /** Null unless the team is read-only. */
  trialExpiredAt: Instant | null;
  /** The server knows that the phone holds no more work from before `trialExpiredAt`, whatever its clock says. */
  isBacklogClosed?: boolean;
  orders: OrdersById;
  /** `updatedAt` is the time of the deletion. Only the server keeps deleted orders. */
  deletedOrders: OrdersById;
  routes: ReadonlyMap<string, RouteRecord>;
  scanLists: ReadonlyMap<string, ScanList>;
  pods: ReadonlyMap<string, Pod>;
  vehicles: ReadonlyMap<string, Vehicle>;
}

/** What a mutation writes. */
export interface MutationEffect {
  orders?: Order[];
  deletedOrders?: Order[];
  routes?: RouteRecord[];
  scanLists?: ScanList[];
  pods?: Pod[];
}

/** A refused mutation. The app translates `code` as `errors.<code>` and interpolates `details`. */
export class MutationError extends Error {
  readonly code: string;
  readonly details: Record<string, unknown> | undefined;

  constructor(code: string, message: string, details?: Record<string, unknown>) {
    super(message);
    this.code = code;
    this.details = details;
  }
}
