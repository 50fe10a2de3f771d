import {MAX_CUSTOMER_LENGTH} from '@domain/order';
import {MAX_ADDRESS_LENGTH} from '@domain/place';
import type {ScanField} from '@domain/scan';
import type {ScanFields} from '../../schemas';
import {CERTAINTY, createField} from '../confidence';
import {getPhraseKey} from '../labels';
import type {Segment} from '../segments';
import {endsWithLegalForm} from './addressPatterns';
import type {Role} from './headings';
import {formatParts, listParts, type Party} from './parseParty';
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

const SITE_ROLES: Role[] = ['shipFrom', 'shipTo'];

function hasAddress(party: Party): boolean {
  return party.addressParts.length > 0;
}

function sortByRole(candidates: readonly Candidate[], roles: readonly Role[]): Candidate[] {
  return roles.flatMap(role => candidates.filter(candidate => candidate.role === role));
}

function convertSection(section: Section): Candidate {
  const {role, isSpecific} = section.heading;
  if (hasAddress(section)) return {...section, role, certainty: CERTAINTY.labelled};
  if (!SITE_ROLES.includes(role)) return {...section, role, certainty: CERTAINTY.inferred};
  // A place of loading or delivery is often just a town.
  const addressParts = isSpecific ? listParts(section.lines.slice(0, 1)) : [];
  return {role, name: null, addressParts, certainty: CERTAINTY.inferred};
}

/** On a business letter, the issuer is the seller and the addressee is the buyer. */
function inferRoles(
  parties: readonly UnlabelledParty[],
  labelledCandidates: readonly Candidate[],
): Candidate[] {
  const hasRole = (roles: Role[]) => sortByRole(labelledCandidates, roles).some(hasAddress);
  const [likeliestIssuer] = parties.toSorted((left, right) => right.issuerScore - left.issuerScore);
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

/** True if `party` states the town that `site` consists of, and more. */
function isMoreComplete(party: Party, site: Party): boolean {
  const siteKey = getPhraseKey(formatParts(site.addressParts).replace(/\(.*/, ''));
  return !/\d/.test(siteKey) && getPhraseKey(formatParts(party.addressParts)).includes(siteKey);
}

function selectAddress(
  candidates: readonly Candidate[],
  hasUnassignedAddress: boolean,
): ScanField<string> | null {
  const [best, ...others] = candidates.filter(hasAddress);
  if (!best) return null;
  const completeParty = others.find(other => other.role !== best.role && isMoreComplete(other, best));
  if (completeParty) return createAddressField(completeParty, CERTAINTY.inferred);

  const rivals = others.filter(({role, certainty}) => role === best.role && certainty === best.certainty);
  if (rivals.some(rival => !isSameAddress(rival, best)))
    return createAddressField(best, CERTAINTY.conflicting);

  // The real site may be under a heading whose address was illegible, or the address whose heading was.
  const mayBeOutranked =
    candidates[0]?.role !== best.role || (hasUnassignedAddress && !SITE_ROLES.includes(best.role));
  return createAddressField(best, mayBeOutranked ? CERTAINTY.inferred : best.certainty);
}

/** Without a heading or a legal form, the first line above an address can be a logo or a slogan. */
function hasReliableName({name, certainty}: Candidate): boolean {
  return name !== null && (certainty === CERTAINTY.labelled || endsWithLegalForm(name.text));
}

function selectCustomer(candidates: readonly Candidate[]): ScanField<string> | null {
  const parties = sortByRole(candidates, CUSTOMER_ROLES);
  // A site can be a third party's warehouse.
  const sites = sortByRole(candidates, SITE_ROLES).map(site => ({...site, certainty: CERTAINTY.inferred}));
  const best =
    parties.find(hasReliableName) ??
    [...parties.filter(hasAddress), ...sites, ...parties].find(({name}) => name);
  if (!best?.name) return null;
  return createField(best.name.text.slice(0, MAX_CUSTOMER_LENGTH), [best.name], best.certainty);
}

export function extractParties(
  segments: readonly Segment[],
  sections: readonly Section[],
): Pick<ScanFields, 'customer' | 'pickupAddress' | 'deliveryAddress'> {
  const labelledCandidates = sections.map(convertSection);
  const unlabelledParties = listUnlabelledParties(segments, sections);
  const inferredCandidates = inferRoles(unlabelledParties, labelledCandidates);
  const candidates = [...labelledCandidates, ...inferredCandidates].sort(
    (left, right) => right.certainty - left.certainty,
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
