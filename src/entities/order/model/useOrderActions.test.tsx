import {renderHook} from '@testing-library/react-native';
import {MemberProvider} from '@/entities/user/model/member';
import {ServicesProvider} from '@/shared/services/services';
import {SyncEngineProvider} from '@/shared/sync/useSync';
import {createTestEngine} from '@test/createTestEngine';
import {buildOrder} from '@test/factories/order';
import {buildRoute} from '@test/factories/route';
import {buildSession} from '@test/factories/session';
import {TEST_NOW} from '@test/factories/time';
import {useOrderActions} from './useOrderActions';

it.each([1, 3])(
  'restores the stops of a route with %i orders when a deletion is undone',
  async orderCount => {
    const orders = Array.from({length: orderCount}, () => buildOrder());
    const route = buildRoute({orders, plan: null});
    const {engine, server} = createTestEngine();
    server.publish({orders, routes: [route]});
    await engine.synchronize();
    const wrapper = ({children}) => (
      <ServicesProvider value={{clock: {getNow: () => new Date(TEST_NOW)}}}>
        <MemberProvider value={buildSession()}>
          <SyncEngineProvider value={engine}>{children}</SyncEngineProvider>
        </MemberProvider>
      </ServicesProvider>
    );
    const {deleteOrder} = renderHook(useOrderActions, {wrapper}).result.current;

    const undoDeletion = await deleteOrder(orders[0].id);
    await undoDeletion();
    await engine.synchronize();

    expect(server.mutations).toHaveLength(3);
    expect(server.getRoute(route.id)).toMatchObject({status: 'draft', stops: route.stops});
  },
);
