import {parseSettings, readEnvironment} from '../config';
import {OperatorError, runMain} from '../operatorError';
import {resolveUserPath} from '../paths';
import {buildTiles} from '../region/tiles/buildTiles';

runMain(async () => {
  const [pbfArgument, ...extraArguments] = process.argv.slice(2);
  if (!pbfArgument || extraArguments.length > 0) {
    throw new OperatorError('Usage: TILES_PATH=<file.mbtiles> npm run build:tiles -- <file.osm.pbf>');
  }
  const {TILES_PATH} = parseSettings(readEnvironment(), ['TILES_PATH']);
  await buildTiles({
    pbfPath: resolveUserPath(pbfArgument),
    tilesPath: TILES_PATH,
    name: 'Gabarit',
    description: '© OpenStreetMap contributors, ODbL 1.0',
  });
  console.log(`Wrote ${TILES_PATH}`);
});
