import {getDistanceM, interpolatePoint, METERS_PER_DEGREE, type LatLon} from '@domain/geometry';
import {addToGroup} from '../../grouping';
import type {IndexedPlace, PlaceKind, PostalAddress} from '../../modules/geocode/indexedPlace';
import type {SettlementType} from './placeTags';

/** A place before its surroundings are known. */
export type PlaceDraft = Omit<IndexedPlace, 'countryCode' | 'areaKeys' | 'nearbyKeys'>;

export type Settlement = PlaceDraft & SettlementType;

interface StreetSection {
  place: PlaceDraft;
  centroid: LatLon;
  pointCount: number;
}

export const EMPTY_ADDRESS: PostalAddress = {street: '', houseNumber: '', postcode: '', city: ''};

const SECTION_RADIUS_M = 1500;
const MAX_STREET_IMPORTANCE = 0.05;
const HALF_IMPORTANCE_POINT_COUNT = 50;

const isCompatible = (left: string, right: string) => left === right || left === '' || right === '';

/** Collects the places of an extract, and groups buildings and roads of one name into street sections. */
export class PlaceCatalog {
  readonly places: PlaceDraft[] = [];
  readonly settlements: Settlement[] = [];
  /** Keyed by latitude band and name, because a country has thousands of streets of one name. */
  private readonly sectionsByKey = new Map<string, StreetSection[]>();

  addPlace(
    kind: PlaceKind,
    names: string[],
    address: PostalAddress,
    {lat, lon}: LatLon,
    importance = 0,
  ): PlaceDraft {
    const place = {id: this.places.length, kind, names, lat, lon, importance, ...address};
    this.places.push(place);
    return place;
  }

  addSettlement(names: string[], type: SettlementType, point: LatLon): void {
    const place = this.addPlace('settlement', names, EMPTY_ADDRESS, point, type.importance);
    this.settlements.push({...place, ...type});
  }

  /** Adds a building or a point of the roadway to its section, and returns the section's place ID. */
  addStreetPoint(names: string[], address: PostalAddress, point: LatLon): number {
    const section = this.findSection(names, address, point) ?? this.createSection(names, point);
    const {place} = section;
    section.pointCount++;
    section.centroid = interpolatePoint(section.centroid, point, 1 / section.pointCount);
    // The centroid of a curved street is not on the street, so the place takes a point near it.
    if (getDistanceM(point, section.centroid) < getDistanceM(place, section.centroid)) {
      place.lat = point.lat;
      place.lon = point.lon;
    }
    place.postcode ||= address.postcode;
    place.city ||= address.city;
    place.names.push(...names.filter(name => !place.names.includes(name)));
    place.importance =
      (MAX_STREET_IMPORTANCE * section.pointCount) / (section.pointCount + HALF_IMPORTANCE_POINT_COUNT);
    return place.id;
  }

  /** Adds each postcode at its most important street. Call it after the last street. */
  addPostcodes(): void {
    const streetsByPostcode = new Map<string, PlaceDraft>();
    for (const place of this.places) {
      if (place.kind !== 'street' || !place.postcode) continue;
      const key = `${place.postcode} ${place.city}`;
      if (place.importance > (streetsByPostcode.get(key)?.importance ?? 0)) streetsByPostcode.set(key, place);
    }
    for (const street of streetsByPostcode.values()) {
      const {postcode, city} = street;
      this.addPlace('postcode', [postcode], {...EMPTY_ADDRESS, postcode, city}, street, street.importance);
    }
  }

  private findSection(names: string[], {postcode, city}: PostalAddress, point: LatLon): StreetSection | null {
    let nearestSection = null;
    let minDistanceM = SECTION_RADIUS_M;
    for (const bandOffset of [-1, 0, 1]) {
      for (const section of this.sectionsByKey.get(getSectionKey(names, point, bandOffset)) ?? []) {
        if (!isCompatible(section.place.postcode, postcode) || !isCompatible(section.place.city, city))
          continue;
        const distanceM = getDistanceM(point, section.centroid);
        if (distanceM >= minDistanceM) continue;
        nearestSection = section;
        minDistanceM = distanceM;
      }
    }
    return nearestSection;
  }

  private createSection(names: string[], point: LatLon): StreetSection {
    const section = {
      place: this.addPlace('street', [...names], EMPTY_ADDRESS, point),
      centroid: point,
      pointCount: 0,
    };
    const key = getSectionKey(names, point, 0);
    addToGroup(this.sectionsByKey, key, section);
    return section;
  }
}

function getSectionKey([name]: string[], point: LatLon, bandOffset: number): string {
  return `${Math.floor((point.lat * METERS_PER_DEGREE) / SECTION_RADIUS_M) + bandOffset} ${name}`;
}
