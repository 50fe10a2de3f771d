import type {Tour} from './tour';

const SKIP_PROBABILITY = 0.02;

/** An insertion overlooks a few positions at random, so that the same removal can lead to different tours. */
export function shouldSkipPosition({random}: Tour): boolean {
  return random() < SKIP_PROBABILITY;
}
