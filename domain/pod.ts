import type {ChecklistItem} from './checklist';
import type {LatLon} from './geometry';
import type {Order} from './order';
import {isSignaturePath} from './signature';
import type {Stop} from './stop';
import type {Instant} from './time';
import type {ValidationIssue} from './validation';

export const MAX_POD_PHOTO_COUNT = 5;
export const MAX_SIGNER_NAME_LENGTH = 120;
export const MAX_POD_REMARKS_LENGTH = 500;
const MAX_ACCURACY_M = 100;

export interface PodLocation extends LatLon {
  accuracyM: number;
}

/** The order as the driver's phone showed it at the handover. A later edit does not change it. */
export interface Consignment {
  customer: string;
  pickupAddress: string;
  deliveryAddress: string;
  timeZone: string;
  weightKg: number;
  items: ChecklistItem[];
}

/** What the driver enters. */
export interface PodEvidence {
  signerName: string;
  signaturePath: string | null;
  photoIds: string[];
  remarks: string;
}

export interface PodFields extends PodEvidence {
  location: PodLocation | null;
  consignment: Consignment;
}

/** A proof of delivery. */
export interface Pod extends PodFields {
  id: string;
  routeId: string;
  stopId: string;
  orderId: string;
  capturedAt: Instant;
  /** Null once that user has deleted their account. */
  capturedBy: string | null;
  hasLocationWarning: boolean;
  /** The photos that the server does not hold yet. */
  pendingPhotoIds: string[];
}

export function hasLocationWarning(location: PodLocation | null): boolean {
  return location === null || location.accuracyM > MAX_ACCURACY_M;
}

export function createConsignment(
  {customer, pickup, weightKg}: Pick<Order, 'customer' | 'pickup' | 'weightKg'>,
  {address, timeZone}: Stop,
  items: ChecklistItem[],
): Consignment {
  return {customer, pickupAddress: pickup.address, deliveryAddress: address, timeZone, weightKg, items};
}

export function validatePodEvidence({
  signerName,
  signaturePath,
  photoIds,
  remarks,
}: PodEvidence): ValidationIssue[] {
  const issues: ValidationIssue[] = [];
  if (signaturePath === null && photoIds.length === 0)
    issues.push({path: ['signaturePath'], code: 'proof_required'});
  if (signaturePath !== null && !isSignaturePath(signaturePath))
    issues.push({path: ['signaturePath'], code: 'not_path_data'});
  if (signaturePath !== null && signerName.trim() === '')
    issues.push({path: ['signerName'], code: 'signer_required'});
  if (signerName.length > MAX_SIGNER_NAME_LENGTH)
    issues.push({path: ['signerName'], code: 'too_long', params: {max: MAX_SIGNER_NAME_LENGTH}});
  if (photoIds.length > MAX_POD_PHOTO_COUNT) issues.push({path: ['photoIds'], code: 'too_many_photos'});
  if (new Set(photoIds).size < photoIds.length) issues.push({path: ['photoIds'], code: 'duplicate_photo'});
  if (remarks.length > MAX_POD_REMARKS_LENGTH)
    issues.push({path: ['remarks'], code: 'too_long', params: {max: MAX_POD_REMARKS_LENGTH}});
  return issues;
}
