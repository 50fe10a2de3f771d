import {vi} from 'vitest';

/** Reproduces a race: `interleave` completes after a request's checks and before its transaction. */
export function runBeforeNextTransaction({dependencies: {db}}, interleave) {
  const spy = vi.spyOn(db, 'runTransaction').mockImplementation(async run => {
    spy.mockRestore();
    await interleave();
    return db.runTransaction(run);
  });
}
