import type {Dependencies} from '../dependencies';
import {findOutdatedActiveRegion} from './repository';

/** The server has no copy of the extract, so it keeps an earlier release's graph in service until the next import. */
export async function reportOutdatedRegion({db, logger}: Dependencies): Promise<void> {
  const region = await findOutdatedActiveRegion(db);
  if (!region) return;
  logger.error(
    `An earlier release imported the region, so its graph may lack restrictions; run import:region with ${region.sourceName}`,
  );
}
