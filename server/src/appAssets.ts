import path from 'node:path';
import {SERVER_DIRECTORY} from './paths';

/** The app's files that the server also reads. */
export const APP_ASSET_SOURCES = {
  fonts: path.join(SERVER_DIRECTORY, '../assets/fonts'),
  locales: path.join(SERVER_DIRECTORY, '../src/shared/i18n/locales'),
};

/** The build copies `APP_ASSET_SOURCES` here, so that the built server needs nothing outside its own directory. */
export const BUILT_ASSET_DIRECTORY = path.join(SERVER_DIRECTORY, 'dist/assets');

const IS_BUILT = path.extname(import.meta.filename) === '.js';

export function getAppAssetPath(kind: keyof typeof APP_ASSET_SOURCES, fileName: string): string {
  return path.join(IS_BUILT ? path.join(BUILT_ASSET_DIRECTORY, kind) : APP_ASSET_SOURCES[kind], fileName);
}
