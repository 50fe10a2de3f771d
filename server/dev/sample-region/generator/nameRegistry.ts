import {pickRandomItem, type Random} from '@domain/random';
import {RESERVE_STREET_NAMES, VILLAGE_NAMES} from '../layout/names';
import type {Settlement} from '../layout/settlements';

/** Allocates random names: a village's is unique in the region, and a street's in its settlement. */
export class NameRegistry {
  private readonly usedNames = new Map<Settlement | 'region', Set<string>>();

  constructor(private readonly random: Random) {}

  takeVillageName(): string {
    return this.takeName('region', VILLAGE_NAMES, []);
  }

  takeStreetName(settlement: Settlement, candidates: readonly string[]): string {
    return this.takeName(settlement, candidates, RESERVE_STREET_NAMES);
  }

  private takeName(
    scope: Settlement | 'region',
    candidates: readonly string[],
    reserve: readonly string[],
  ): string {
    const usedNames = this.usedNames.get(scope) ?? new Set<string>();
    const isUnused = (name: string) => !usedNames.has(name);
    const name = pickRandomItem(
      this.random,
      (candidates.some(isUnused) ? candidates : reserve).filter(isUnused),
    );
    this.usedNames.set(scope, usedNames.add(name));
    return name;
  }
}
