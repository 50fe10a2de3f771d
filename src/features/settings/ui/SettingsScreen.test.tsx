import {act, screen, waitFor} from '@testing-library/react-native';
import {buildSession} from '@test/factories/session';
import {buildOrder} from '@test/factories/order';
import {createErrorResponse} from '@test/fakes/network';
import {fillField, pressButton, renderApp, selectOption} from '@test/renderApp';

const buildDriverSession = () => buildSession({user: {role: 'driver'}});

it('stores a language that was chosen offline on the user after reconnecting', async () => {
  const {network} = await renderApp({screens: ['Settings'], responses: {'PUT /account/locale': {}}});
  await act(async () => network.setOnline(false));
  await pressButton(/^Language/);
  await selectOption('Polski');

  await act(async () => network.setOnline(true));

  await waitFor(() =>
    expect(network.getRequests('PUT /account/locale')).toMatchObject([{body: {locale: 'pl'}}]),
  );
});

describe('fuel prices', () => {
  it('accept a decimal comma and appear in Settings', async () => {
    const session = buildSession();
    const responses = {'PUT /team/fuel-prices': ({body}) => ({...session.team, fuelPrices: body})};
    await renderApp({session, responses, screens: ['Settings', 'FuelPrices']});

    await fillField('Diesel', '1,659');
    await pressButton('Save');

    expect(await screen.findByText('Diesel €1.659/L')).toBeOnTheScreen();
  });

  it('are read-only for a driver', async () => {
    await renderApp({session: buildDriverSession(), screens: ['Settings']});

    await screen.findByText('Fuel prices');
    expect(screen.queryByRole('button', {name: /^Fuel prices/})).toBeNull();
  });
});

describe('the trial', () => {
  it('shows its remaining days in Settings', async () => {
    await renderApp({screens: ['Settings']});

    expect(await screen.findByText('30 days left')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-19T07:00:00.000Z', 'The trial ends in 7 days.'],
    ['2027-01-11T07:00:00.000Z', 'The trial has ended. The app is read-only.'],
  ])('that ends at %s shows "%s" on a root screen', async (trialEndsAt, expectedText) => {
    await renderApp({session: buildSession({team: {trialEndsAt}})});

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    {trialEndsAt: '2027-01-20T07:00:00.000Z'},
    {trialEndsAt: '2027-01-11T07:00:00.000Z', subscriptionState: 'active'},
  ])('shows no notice for the team %j', async team => {
    await renderApp({session: buildSession({team})});

    await screen.findByRole('tab', {name: 'Today'});
    expect(screen.queryByText(/trial/)).toBeNull();
  });
});

describe('deleting the account', () => {
  async function deleteAccount(response) {
    const {services} = await renderApp({
      session: buildDriverSession(),
      orders: [buildOrder({customer: 'Brandt GmbH'})],
      screens: ['Settings', 'DeleteAccount'],
      responses: {'POST /account/delete': response},
    });
    await waitFor(() => expect([...services.storage.entries.values()].join()).toContain('Brandt GmbH'));
    await fillField('Current password', 'correct horse');
    await pressButton('Delete account');
    return services;
  }

  it('erases its data from the phone', async () => {
    const {storage, secureStorage} = await deleteAccount({});

    await screen.findByText('Your account has been deleted.');
    expect([...storage.entries.keys(), ...secureStorage.entries.keys()]).toEqual([]);
  });

  it('keeps the session after a wrong password', async () => {
    const {secureStorage} = await deleteAccount(createErrorResponse(422, 'wrong_password'));

    await screen.findByText('The current password is not right.');
    expect(secureStorage.entries.size).toBe(1);
  });
});
