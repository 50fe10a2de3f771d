import {isRouteLive} from '@domain/route';
import type {EntityType} from '@domain/sync/protocol';
import type {Dependencies} from '../../src/dependencies';
import {listOrderRows} from '../../src/modules/orders/repository';
import {processPlanRequests} from '../../src/modules/routes/planRequests';
import {listRoutes} from '../../src/modules/routes/repository';
import {recordChanges, runTeamTransaction, type TeamTransaction} from '../../src/modules/sync/changeLog';
import {executeMutation} from '../../src/modules/sync/executeMutation';
import {loadRouteProof} from '../../src/modules/sync/storeProof';
import {SEED_TEAM_ID, SEED_USERS} from './accounts';
import {createScenarioMutations} from './scenarioMutations';
import {storeSamplePhotos} from './sampleProof';
import {SCENARIOS, type Scenario} from './scenarios';
import {getSeedSites, type Sites} from './sites';

interface ScenarioIds {
  orderIds: string[];
  routeIds: string[];
}

interface SeededScenario extends ScenarioIds {
  /** The state directly after seeding. A difference shows that a developer has worked with the scenario. */
  snapshot: string;
}

async function readScenarioState({db, teamId}: TeamTransaction, {orderIds, routeIds}: ScenarioIds) {
  const orderRows = await listOrderRows(db, teamId, orderIds);
  const routes = await listRoutes(db, teamId, routeIds);
  const orderStates = orderRows.map(row => JSON.stringify(row)).sort();
  const routeStates = routes.map(route => [
    route.updatedAt,
    route.status,
    route.stops.map(stop => stop.status),
  ]);
  return {snapshot: JSON.stringify([orderStates, routeStates]), hasLiveRoute: routes.some(isRouteLive)};
}

async function deleteScenario(
  transaction: TeamTransaction,
  {orderIds, routeIds}: ScenarioIds,
): Promise<void> {
  const {db, teamId} = transaction;
  const proofs = [];
  for (const routeId of routeIds) proofs.push(await loadRouteProof(transaction, routeId));
  await db.execute('DELETE FROM routes WHERE team_id = $1 AND id = ANY($2)', [teamId, routeIds]);
  await db.execute('DELETE FROM orders WHERE team_id = $1 AND id = ANY($2)', [teamId, orderIds]);
  const createRemovals = (entityType: EntityType, ids: string[]) =>
    ids.map(entityId => ({entityType, entityId, viewerIds: []}));
  await recordChanges(transaction, [
    ...createRemovals('orders', orderIds),
    ...createRemovals('routes', routeIds),
    ...createRemovals('plans', routeIds),
    ...createRemovals(
      'pods',
      proofs.flatMap(({pods}) => pods.map(({id}) => id)),
    ),
    ...createRemovals(
      'scanLists',
      proofs.flatMap(({scanLists}) => scanLists.map(({id}) => id)),
    ),
  ]);
}

async function insertScenario(
  transaction: TeamTransaction,
  scenario: Scenario,
  sites: Sites,
): Promise<SeededScenario> {
  const mutations = createScenarioMutations({sites, now: transaction.now}, scenario);
  for (const mutation of mutations) {
    const role = scenario.route && 'stopId' in mutation ? scenario.route.driver : 'dispatcher';
    await executeMutation(
      transaction,
      {actor: {id: SEED_USERS[role].id, role}, trialExpiredAt: null},
      mutation,
    );
    if (mutation.type === 'recordPod') await storeSamplePhotos(transaction, mutation);
  }
  const ids = {
    orderIds: mutations.flatMap(mutation => (mutation.type === 'saveOrder' ? [mutation.orderId] : [])),
    routeIds: mutations.flatMap(mutation => (mutation.type === 'createRoute' ? [mutation.routeId] : [])),
  };
  return {...ids, snapshot: (await readScenarioState(transaction, ids)).snapshot};
}

/**
 * Replaces an untouched scenario with one dated now, and keeps one that a developer has worked with. An assigned
 * route that has been finished gets a successor. Returns the IDs of the new routes.
 */
async function renewScenario(
  transaction: TeamTransaction,
  name: string,
  scenario: Scenario,
  sites: Sites,
): Promise<string[]> {
  const {db, teamId} = transaction;
  const row = await db.queryOptionalRow<{seeded: SeededScenario}>(
    'SELECT seeded FROM dev_scenarios WHERE team_id = $1 AND name = $2',
    [teamId, name],
  );
  if (row) {
    const {snapshot, hasLiveRoute} = await readScenarioState(transaction, row.seeded);
    const needsSuccessor = scenario.route && !scenario.route.outcomes && !hasLiveRoute;
    if (snapshot === row.seeded.snapshot) await deleteScenario(transaction, row.seeded);
    else if (!needsSuccessor) return [];
  }

  const seeded = await insertScenario(transaction, scenario, sites);
  await db.execute(
    'INSERT INTO dev_scenarios VALUES ($1, $2, $3) ON CONFLICT (team_id, name) DO UPDATE SET seeded = $3',
    [teamId, name, seeded],
  );
  return seeded.routeIds;
}

export async function seedScenarios(dependencies: Dependencies): Promise<void> {
  const sites = await getSeedSites(dependencies);
  await dependencies.db.execute(
    `CREATE TABLE IF NOT EXISTS dev_scenarios (
       team_id uuid REFERENCES teams ON DELETE CASCADE, name text, seeded jsonb NOT NULL, PRIMARY KEY (team_id, name)
     )`,
  );
  const routeIds: string[] = [];
  await runTeamTransaction(dependencies, SEED_TEAM_ID, async transaction => {
    for (const [name, scenario] of Object.entries(SCENARIOS))
      routeIds.push(...(await renewScenario(transaction, name, scenario, sites)));
  });
  await Promise.all(routeIds.map(routeId => processPlanRequests(dependencies, SEED_TEAM_ID, [routeId])));
}
