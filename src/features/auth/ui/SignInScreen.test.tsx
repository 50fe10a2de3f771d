import {screen} from '@testing-library/react-native';
import {buildSession} from '@test/factories/session';
import {createErrorResponse} from '@test/fakes/network';
import {fillField, pressButton, renderApp} from '@test/renderApp';

async function submitCredentials(response) {
  const app = await renderApp({session: null, responses: response && {'POST /auth/sign-in': response}});
  await fillField('E-mail', 'anna@example.com');
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
  return app;
}

it('opens the app after a successful sign-in', async () => {
  await submitCredentials(buildSession());

  expect(await screen.findByRole('tab', {name: 'Today'})).toBeOnTheScreen();
});

it('stores the token in secure storage only', async () => {
  const session = buildSession();

  const {services} = await submitCredentials(session);
  await screen.findByRole('tab', {name: 'Today'});

  expect([...services.secureStorage.entries.values()]).toEqual([session.token]);
  expect([...services.storage.entries.values()].join()).not.toContain(session.token);
});

it('shows the refusal of wrong credentials', async () => {
  await submitCredentials(createErrorResponse(401, 'invalid_credentials'));

  expect(await screen.findByText('The e-mail or password is not right.')).toBeOnTheScreen();
});

it('shows "Needs connection" when the server is unreachable', async () => {
  await submitCredentials(undefined);

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

it('opens the stored session after an offline restart', async () => {
  const {services} = await renderApp();
  screen.unmount();
  services.network.setOnline(false);

  await renderApp({services, session: null});

  expect(await screen.findByRole('tab', {name: 'Today'})).toBeOnTheScreen();
});

it('returns to sign-in with the reason when the server rejects the token', async () => {
  await renderApp({responses: {'GET /auth/session': createErrorResponse(401, 'unauthorized')}});

  expect(await screen.findByText(/You have been signed out/)).toBeOnTheScreen();
});

it('deletes the token on sign-out when the server is unreachable', async () => {
  const {services} = await renderApp({screens: ['More']});

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  await screen.findByLabelText('E-mail');
  expect(services.secureStorage.entries.size).toBe(0);
});
