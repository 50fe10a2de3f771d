import {act, screen, waitFor} from '@testing-library/react-native';
import {buildSession} from '@test/factories/session';
import {createErrorResponse} from '@test/fakes/network';
import {fillField, pressButton, renderApp, selectOption} from '@test/renderApp';

const DRIVER = {id: 'driver-id', email: 'marek@example.com', displayName: 'Marek Nowak', role: 'driver'};

async function openTeam(session = buildSession()) {
  const responses = {
    'GET /team/members': {members: [session.user, DRIVER]},
    'GET /team/invite-code': {inviteCode: 'ABCD2345'},
    'PUT /team/members/{userId}/role': {},
    'POST /team/delete': {},
  };
  const app = await renderApp({session, responses, screens: ['More', 'Team']});
  await screen.findByText('Marek Nowak');
  return app;
}

const listMemberKeys = ({storage}) => [...storage.entries.keys()].filter(key => key.startsWith('user/'));

it('shares the invite code', async () => {
  const {services} = await openTeam();

  await pressButton('Invite');

  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('ABCD2345'));
});

it("sends a member's new role", async () => {
  const {network} = await openTeam();

  await pressButton(/Marek Nowak/);
  await selectOption(/^Dispatcher/);

  expect(network.getRequests('PUT /team/members/driver-id/role')).toMatchObject([
    {body: {role: 'dispatcher'}},
  ]);
});

it("shows a dispatcher none of the owner's actions", async () => {
  await openTeam(buildSession({user: {role: 'dispatcher'}}));

  expect(screen.queryAllByRole('button', {name: /Invite|Marek|Export|Delete/})).toEqual([]);
});

it('offers the export but no changes after the trial', async () => {
  await openTeam(buildSession({team: {subscriptionState: 'expired'}}));

  expect(screen.getByRole('button', {name: /^Export data/})).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', {name: /Invite|Marek|Team name/})).toEqual([]);
});

it('does not share an error response as the export', async () => {
  const {services} = await openTeam();
  const shareDownload = jest.fn();
  services.sharing.downloadFile.mockResolvedValue({status: 503, shareDownload});

  await pressButton(/^Export data/);

  await screen.findByText(/The server is not available/);
  expect(shareDownload).not.toHaveBeenCalled();
});

it('does not leave the team while the sync fails', async () => {
  const {network} = await openTeam(buildSession({user: {role: 'dispatcher'}}));
  network.setResponse('POST /sync', createErrorResponse(503, 'service_unavailable'));

  await pressButton('Leave team');
  await screen.findByText('Leave Berger Transporte?');
  await pressButton('Leave team');

  await screen.findByText(/The server is not available/);
  expect(network.getRequests('DELETE /team/membership')).toEqual([]);
});

describe('deleting the team', () => {
  async function submitName(name) {
    const app = await openTeam();
    await pressButton('Delete team');
    await fillField('Team name', name);
    await pressButton('Delete team');
    return app;
  }

  it('sends nothing for a wrong name', async () => {
    const {network} = await submitName('Berger');

    await screen.findByText('This is not the name of the team.');
    expect(network.getRequests('POST /team/delete')).toEqual([]);
  });

  it('erases its data from the phone', async () => {
    const {services} = await submitName('Berger Transporte');

    await screen.findByText('Create a team');
    await waitFor(() => expect(listMemberKeys(services)).toEqual([]));
  });
});

it("closes the team's screens with the reason when the sync reports a removal", async () => {
  const {network, session} = await openTeam();
  await act(async () => network.setOnline(false));
  network.setResponse('POST /sync', createErrorResponse(403, 'team_required'));
  network.setResponse('GET /auth/session', {user: {...session.user, teamId: null}, team: null});

  await act(async () => network.setOnline(true));

  await screen.findByText('Join a team');
  expect(screen.getByText('You are no longer a member of this team.')).toBeOnTheScreen();
});
