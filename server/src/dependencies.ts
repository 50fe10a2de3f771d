import {systemClock, type Clock} from '@domain/time';
import type {Config} from './config';
import {openDatabase} from './db/connect';
import type {Database} from './db/database';
import {createFeedClient, type FeedClient} from './feeds/feedClient';
import {createLogger, type Logger} from './logger';
import {createSmtpMailer, type Mailer} from './mail/mailer';
import {createLanguageModel, type LanguageModel} from './modules/assistant/model/languageModel';
import {createGeocoder, type Geocoder} from './modules/geocode/geocoder';
import {createOptimizationRuns, type OptimizationRuns} from './modules/planning/optimizationRuns';
import {createSolverPool, type SolverPool} from './modules/planning/solverPool';
import {createEmbeddedEngine} from './modules/routing/engine/embeddedEngine';
import {createHttpEngine} from './modules/routing/engine/httpEngine';
import type {RoutingEngine} from './modules/routing/engine/routingEngine';
import {createPathCache, type PathCache} from './modules/routing/path/pathCache';
import {createOcrEngine, type OcrEngine} from './modules/scans/ocr/ocrEngine';
import {createTileStore, type TileStore} from './modules/tiles/tileStore';
import {loadTariffs, type Tariffs} from './modules/tolls/tariffs';

export interface Dependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  db: Database;
  feedClient: FeedClient;
  geocoder: Geocoder;
  mailer: Mailer;
  /** Null when the assistant answers from its knowledge base alone. */
  languageModel: LanguageModel | null;
  routingEngine: RoutingEngine;
  pathCache: PathCache;
  solverPool: SolverPool;
  optimizationRuns: OptimizationRuns;
  tariffs: Tariffs;
  tileStore: TileStore;
  ocrEngine: OcrEngine;
}

export interface OpenDependencies extends Dependencies {
  close(): Promise<void>;
}

/** Creates the production implementation of each dependency that `overrides` does not supply. */
export async function openDependencies(
  config: Config,
  overrides: Partial<Omit<Dependencies, 'config' | 'db'>> = {},
): Promise<OpenDependencies> {
  const logger = overrides.logger ?? createLogger(config.LOG_LEVEL);
  const clock = overrides.clock ?? systemClock;
  const mailer = overrides.mailer ?? createSmtpMailer(config);
  const db = await openDatabase(config.DATABASE_URL, logger);
  const ocrEngine = overrides.ocrEngine ?? createOcrEngine(logger);
  const tileStore = overrides.tileStore ?? createTileStore(config.TILES_PATH);
  const solverPool = overrides.solverPool ?? createSolverPool(logger);
  const routingEngine =
    overrides.routingEngine ??
    (config.VALHALLA_URL
      ? createHttpEngine(config.VALHALLA_URL)
      : createEmbeddedEngine(config.REGION_DIRECTORY, logger));

  return {
    config,
    logger,
    clock,
    db,
    feedClient: overrides.feedClient ?? createFeedClient(),
    geocoder: overrides.geocoder ?? createGeocoder(db),
    mailer,
    languageModel:
      overrides.languageModel ??
      (config.LLM_BASE_URL ? createLanguageModel(config.LLM_BASE_URL, config) : null),
    routingEngine,
    pathCache: overrides.pathCache ?? createPathCache(),
    solverPool,
    optimizationRuns: overrides.optimizationRuns ?? createOptimizationRuns(),
    tariffs: overrides.tariffs ?? loadTariffs(),
    tileStore,
    ocrEngine,
    async close() {
      tileStore.close();
      await ocrEngine.close();
      await routingEngine.close();
      await solverPool.close();
      await db.close();
    },
  };
}
