import {EventEmitter, once} from 'node:events';
import {expect, it, onTestFinished, vi} from 'vitest';
import {MINUTE_MS} from '@domain/time';
import {runTeamTransaction} from '../../src/modules/sync/changeLog';
import {runInTeamQueue} from '../../src/modules/sync/teamQueue';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();

it("answers other requests while many writes wait for one team's lock", async () => {
  const {team, client} = await server.createMember();
  const events = new EventEmitter();
  const released = once(events, 'release');
  const writes = Array.from({length: 30}, () =>
    runTeamTransaction(server.dependencies, team.id, () => released),
  );

  const response = await client.get('/vehicles');
  events.emit('release');
  await Promise.all(writes);

  expect(response.status).toBe(200);
});

it('runs a queued write after the previous one fails', async () => {
  const results = await Promise.allSettled([
    runInTeamQueue('team', () => Promise.reject(new Error('write failed'))),
    runInTeamQueue('team', async () => 'written'),
  ]);

  expect(results).toMatchObject([{status: 'rejected'}, {value: 'written'}]);
});

it('refuses a write that has waited longer than the request timeout', async () => {
  vi.useFakeTimers({toFake: ['performance']});
  onTestFinished(() => void vi.useRealTimers());
  void runInTeamQueue('team', async () => void vi.advanceTimersByTime(MINUTE_MS));

  await expect(runInTeamQueue('team', async () => 'written')).rejects.toMatchObject({status: 503});
});
