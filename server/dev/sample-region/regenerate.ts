import fs from 'node:fs/promises';
import path from 'node:path';
import {constants} from 'node:zlib';
import {runMain} from '../../src/operatorError';
import {writePbf} from '../../src/region/osm/writePbf';
import {buildTiles} from '../../src/region/tiles/buildTiles';
import {generateRegion} from './generator/generateRegion';
import {SAMPLE_PBF_PATH, SAMPLE_TILES_PATH} from './paths';

runMain(async () => {
  const {data, landmarks} = generateRegion();
  await writePbf(SAMPLE_PBF_PATH, [data], constants.Z_BEST_COMPRESSION);
  await fs.writeFile(
    path.join(import.meta.dirname, 'landmarks.generated.ts'),
    `// Written by \`npm run generate:sample-region\`.\nexport const LANDMARKS = ${JSON.stringify(landmarks, null, 2)};\n`,
  );
  await buildTiles({
    pbfPath: SAMPLE_PBF_PATH,
    tilesPath: SAMPLE_TILES_PATH,
    name: 'Gabarit sample region',
    description: 'Fictional data for development and tests',
  });
  console.log(`Wrote ${data.nodes.length} nodes, ${data.ways.length} ways and their tiles`);
});
