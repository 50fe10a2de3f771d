import {getItem} from '@domain/arrays';
import {pickRandomItem, type Random} from '@domain/random';
import {RESERVE_STREET_NAMES, VILLAGE_STEMS, VILLAGE_SUFFIXES} from '../layout/names';
import type {Settlement} from '../layout/settlements';

/** Allocates names: a village's is unique in the region, and a street's in its settlement. */
export class NameRegistry {
  private readonly streetNames = new Map<Settlement, Set<string>>();
  private villageCount = 0;

  constructor(private readonly random: Random) {}

  takeVillageName(): string {
    const index = this.villageCount++;
    return (
      getItem(VILLAGE_STEMS, index % VILLAGE_STEMS.length) +
      getItem(VILLAGE_SUFFIXES, index % VILLAGE_SUFFIXES.length)
    );
  }

  takeStreetName(settlement: Settlement, preferredNames: readonly string[]): string {
    const usedNames = this.streetNames.get(settlement) ?? new Set<string>();
    const isUnused = (name: string) => !usedNames.has(name);
    const candidates = preferredNames.some(isUnused) ? preferredNames : RESERVE_STREET_NAMES;
    const name = pickRandomItem(this.random, candidates.filter(isUnused));
    this.streetNames.set(settlement, usedNames.add(name));
    return name;
  }
}
