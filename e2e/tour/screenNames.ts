import {readFileSync} from 'node:fs';

const SOURCE_URL = new URL('../../src/shared/navigation/screenParams.ts', import.meta.url);

/** Reads the keys of `ScreenParams` from its source, because a type does not exist at run time. */
export function readScreenNames() {
  return new Set(readFileSync(SOURCE_URL, 'utf8').match(/(?<=^ {2})[A-Z]\w+(?=:)/gm));
}
