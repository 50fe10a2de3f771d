import {buildOrder} from '../../../test/factories/order';
import {upsertOrders} from '../../src/modules/orders/repository';
import {recordChanges, runTeamTransaction} from '../../src/modules/sync/changeLog';
import {MAX_PAGE_SIZE_KB} from '../../src/modules/sync/pullChanges';

export async function insertTwoPagesOfOrders(server, team) {
  const orders = Array.from({length: MAX_PAGE_SIZE_KB + 1}, () => buildOrder());
  const rows = orders.map(order => ({order, isDeleted: false}));
  const changes = orders.map(({id}) => ({entityType: 'orders', entityId: id, viewerIds: []}));
  await runTeamTransaction(server.dependencies, team.id, async transaction => {
    await upsertOrders(transaction.db, team.id, rows);
    await recordChanges(transaction, changes);
  });
  return orders;
}
