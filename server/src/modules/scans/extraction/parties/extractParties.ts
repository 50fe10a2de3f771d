import {getItem} from '@domain/arrays';
import {MAX_CUSTOMER_LENGTH} from '@domain/order';
import {MAX_ADDRESS_LENGTH} from '@domain/place';
import type {ScanField} from '@domain/scan';
import type {ScanFields} from '../../schemas';
import {CERTAINTY, createField} from '../confidence';
import {getPhraseKey} from '../labels';
import type {Segment} from '../segments';
import {listParts} from './addressParts';
import {SITE_ROLES, type Heading, type Role} from './headings';
import {formatParts, isCompany, type Party} from './parseParty';
import type {Section} from './sections';
import {isSameAddress, listUnlabelledParties, type UnlabelledParty} from './unlabelledParties';

interface Candidate extends Party {
  role: Role;
  certainty: number;
}

/** Each list is in order of precedence. */
const PICKUP_ROLES: Role[] = ['shipFrom', 'sender', 'seller'];
const DELIVERY_ROLES: Role[] = ['shipTo', 'consignee', 'buyer', 'billTo'];
const CUSTOMER_ROLES: Role[] = ['principal', 'sender', 'seller', 'buyer', 'billTo', 'consignee'];

const MAX_HEADING_DISTANCE = 12;
const HORIZONTAL_DISTANCE_FACTOR = 0.25;

function hasAddress(party: Party): boolean {
  return party.addressParts.length > 0;
}

function hasSeveralParts(party: Party): boolean {
  return party.addressParts.length > 1;
}

function sortByRole(candidates: readonly Candidate[], roles: readonly Role[]): Candidate[] {
  return roles.flatMap(role => candidates.filter(candidate => candidate.role === role));
}

function convertSection(section: Section): Candidate {
  const {role, isSpecific, certainty} = section.heading;
  if (section.hasWholeAddress) return {...section, role, certainty};
  const candidate = {...section, role, certainty: CERTAINTY.incomplete};
  if (hasAddress(section) || !SITE_ROLES.includes(role)) return candidate;
  // A place of loading or delivery is often just a town.
  const parts = isSpecific ? listParts(section.lines.slice(0, 1)) : [];
  return {...candidate, name: null, addressParts: parts.filter(({text}) => /\p{L}{3}/u.test(text))};
}

/** In text heights. A heading can be centred over its box, or stand in a cell to the left of it. */
function getHeadingDistance({segment}: Heading, {name, addressParts}: Party): number {
  const firstLine = name ?? getItem(addressParts, 0);
  const distanceY = (firstLine.top - segment.top) / firstLine.textHeight;
  const distanceX = Math.abs(firstLine.left - segment.left) / firstLine.textHeight;
  return distanceY < -1 ? Infinity : Math.abs(distanceY) + HORIZONTAL_DISTANCE_FACTOR * distanceX;
}

/** Returns the role of the nearest heading that has no address in its own column or row. */
function findNearbyRole(party: Party, sections: readonly Section[]): Role | undefined {
  const [nearest] = sections
    .filter(section => !section.hasWholeAddress && !section.heading.inlineValue)
    .map(({heading}) => ({role: heading.role, distance: getHeadingDistance(heading, party)}))
    .sort((left, right) => left.distance - right.distance);
  return nearest && nearest.distance <= MAX_HEADING_DISTANCE ? nearest.role : undefined;
}

/** On a business letter, the issuer is the seller and the addressee is the buyer. */
function inferRoles(
  parties: readonly UnlabelledParty[],
  labelledCandidates: readonly Candidate[],
): Candidate[] {
  const hasRole = (roles: Role[]) =>
    sortByRole(labelledCandidates, roles).some(party => party.hasWholeAddress);
  const [likeliestIssuer] = parties.toSorted(
    (left, right) =>
      right.issuerScore - left.issuerScore || Number(isCompany(right)) - Number(isCompany(left)),
  );
  const isOnlyAddressee =
    parties.length === 1 && likeliestIssuer?.issuerScore === 0 && !hasRole(DELIVERY_ROLES);
  const issuer = hasRole(['seller', 'sender']) || isOnlyAddressee ? undefined : likeliestIssuer;
  return parties.map(party => ({
    ...party,
    role: issuer && isSameAddress(party, issuer) ? 'seller' : 'buyer',
    certainty: CERTAINTY.inferred,
  }));
}

function createAddressField({addressParts}: Party, certainty: number): ScanField<string> {
  return createField(formatParts(addressParts).slice(0, MAX_ADDRESS_LENGTH), addressParts, certainty);
}

/** True if `site` consists of the town or the name of `party`, or of the start of its address. */
function isMoreComplete(party: Party, site: Party): boolean {
  const siteKey = getPhraseKey(formatParts(site.addressParts).replace(/\(.*/, ''));
  const partyKey = getPhraseKey(`${party.name?.text ?? ''} ${formatParts(party.addressParts)}`);
  return !site.hasWholeAddress && party.hasWholeAddress && partyKey.includes(siteKey);
}

function selectAddress(
  candidates: readonly Candidate[],
  hasUnassignedAddress: boolean,
): ScanField<string> | null {
  const [best, ...others] = candidates.filter(hasAddress);
  if (!best) return null;
  const completeParty = others.find(other => isMoreComplete(other, best));
  if (completeParty) return createAddressField(completeParty, CERTAINTY.inferred);

  const rivals = others.filter(
    other =>
      other.role === best.role &&
      (other.certainty === best.certainty || (SITE_ROLES.includes(other.role) && hasSeveralParts(other))),
  );
  if (rivals.some(rival => !isSameAddress(rival, best)))
    return createAddressField(best, CERTAINTY.conflicting);

  // The real site may be under a heading whose address was illegible, or the address whose heading was.
  const mayBeOutranked =
    candidates[0]?.role !== best.role || (hasUnassignedAddress && !SITE_ROLES.includes(best.role));
  return createAddressField(best, Math.min(best.certainty, mayBeOutranked ? CERTAINTY.inferred : 1));
}

/** Without a heading or a legal form, the first line above an address can be a logo or a slogan. */
function hasReliableName(candidate: Candidate): boolean {
  return isCompany(candidate) || (candidate.name !== null && candidate.certainty > CERTAINTY.inferred);
}

function selectCustomer(candidates: readonly Candidate[]): ScanField<string> | null {
  const parties = sortByRole(candidates, CUSTOMER_ROLES);
  // A site can be a third party's warehouse.
  const sites = sortByRole(candidates, SITE_ROLES).map(site => ({...site, certainty: CERTAINTY.inferred}));
  const best =
    parties.find(hasReliableName) ??
    [...parties.filter(hasAddress), ...sites, ...parties].find(({name}) => name);
  if (!best?.name) return null;
  const certainty = Math.min(best.certainty, best.hasWholeName ? 1 : CERTAINTY.ambiguous);
  return createField(best.name.text.slice(0, MAX_CUSTOMER_LENGTH), [best.name], certainty);
}

export function extractParties(
  segments: readonly Segment[],
  sections: readonly Section[],
): Pick<ScanFields, 'customer' | 'pickupAddress' | 'deliveryAddress'> {
  const labelledCandidates = sections.map(convertSection);
  const unlabelledParties: UnlabelledParty[] = [];
  for (const party of listUnlabelledParties(segments, sections)) {
    const role = findNearbyRole(party, sections);
    if (role && role !== 'otherHeading')
      labelledCandidates.push({...party, role, certainty: CERTAINTY.inferred});
    else unlabelledParties.push(party);
  }
  const inferredCandidates = inferRoles(unlabelledParties, labelledCandidates);
  const candidates = [...labelledCandidates, ...inferredCandidates].sort(
    (left, right) => Number(hasSeveralParts(right)) - Number(hasSeveralParts(left)),
  );
  const hasUnassignedAddress =
    unlabelledParties.some(({issuerScore}) => issuerScore === 0) ||
    inferredCandidates.some(({role}) => role !== 'seller');
  return {
    customer: selectCustomer(candidates),
    pickupAddress: selectAddress(sortByRole(candidates, PICKUP_ROLES), hasUnassignedAddress),
    deliveryAddress: selectAddress(sortByRole(candidates, DELIVERY_ROLES), hasUnassignedAddress),
  };
}
