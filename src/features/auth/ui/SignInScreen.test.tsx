import {act, screen} from '@testing-library/react-native';
import {buildSession} from '@test/factories/session';
import {createErrorResponse} from '@test/fakes/network';
import {fillField, pressButton, renderApp, selectOption} from '@test/renderApp';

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

describe('the link in a mail', () => {
  async function openLink(purpose, {isRegistered, ...options}) {
    const responses = {
      'POST /auth/email-code/verify': {isRegistered},
      'POST /auth/password-reset': buildSession(),
    };
    const app = await renderApp({session: null, responses, ...options});
    await act(async () =>
      app.services.links.openLink(`gabarit://auth/${purpose}?code=12345678&email=anna%40example.com`),
    );
    return app;
  }

  it('resets the password without typing the code', async () => {
    const {network} = await openLink('passwordReset', {isRegistered: true});

    await fillField('New password', 'correct horse');
    await pressButton('Save and sign in');

    await screen.findByRole('tab', {name: 'Today'});
    expect(network.getRequests('POST /auth/password-reset')[0].body).toEqual({
      email: 'anna@example.com',
      code: '12345678',
      password: 'correct horse',
    });
  });

  it('says during a sign-up that the address is registered', async () => {
    await openLink('signUp', {isRegistered: true});

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });

  it('does not replace an open session', async () => {
    await openLink('signUp', {session: buildSession()});

    expect(await screen.findByText('Sign out first to use this link.')).toBeOnTheScreen();
  });
});

describe('the language after sign-in', () => {
  const readLocale = ({storage}) => JSON.parse(storage.entries.get('preferences')).value.locale;

  it("is the user's", async () => {
    const {services} = await submitCredentials(buildSession({user: {locale: 'pl'}}));

    await screen.findAllByRole('tab');
    expect(readLocale(services)).toBe('pl');
  });

  it('is the one that was chosen on the sign-in screen', async () => {
    const responses = {'POST /auth/sign-in': buildSession({user: {locale: 'pl'}})};
    const {services} = await renderApp({session: null, responses});

    await pressButton('Language: English');
    await selectOption('English');
    await fillField('E-mail', 'anna@example.com');
    await fillField('Password', 'correct horse');
    await pressButton('Sign in');

    await screen.findAllByRole('tab');
    expect(readLocale(services)).toBe('en');
  });
});
