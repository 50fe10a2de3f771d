import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render, screen, waitFor} from '@testing-library/react-native';
import {translatePoint} from '@domain/geometry';
import {AppProviders} from '@/app/AppProviders';
import {loadAppStores} from '@/app/loadAppStores';
import {buildSession} from '@test/factories/session';
import {createErrorResponse} from '@test/fakes/network';
import {createFakeServices} from '@test/fakes/services';
import {fillField, pressButton} from '@test/renderApp';
import {AddressField} from './AddressField';

const Stack = createNativeStackNavigator();

const SESSION = buildSession();
const POINT = {lat: 52.24, lon: 20.97};
const PLACE = {...POINT, address: 'Młynarska 42, Warszawa', timeZone: 'Europe/Warsaw'};
const RESULT = {
  ...POINT,
  label: PLACE.address,
  name: 'Młynarska 42',
  detail: 'Warszawa',
  timeZone: PLACE.timeZone,
  precision: 'address',
  isExactMatch: true,
};

async function renderField({
  services = createFakeServices(),
  session = SESSION,
  results = [RESULT],
  position = null,
  ...props
} = {}) {
  services.location.currentFix = position;
  services.network.setResponse('GET /geocode', {results});
  services.network.setResponse('GET /geocode/reverse', ({query}) => ({...RESULT, ...query}));
  const stores = await loadAppStores(services);
  await stores.sessionStore.getState().startSession(session);
  const onChange = jest.fn();
  render(
    <AppProviders services={services} stores={stores}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Form">
            {() => <AddressField label="Address" value={null} onChange={onChange} {...props} />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await act(async () => undefined);
  return {services, network: services.network, onChange};
}

async function openSearch(options) {
  const field = await renderField(options);
  await pressButton(/^Address:/);
  return field;
}

const typeQuery = text => fillField('Address, company or postcode', text);
const moveMap = (services, center) => act(async () => services.map.emit({type: 'moveEnd', center}));

/** Chooses `RESULT`, then stops the app. */
async function storeRecentPlace() {
  const {services} = await openSearch();
  await typeQuery('mlynarska');
  await pressButton(/^Młynarska 42/);
  await waitFor(() => expect([...services.storage.entries.values()].join()).toContain('Młynarska'));
  screen.unmount();
  return services;
}

describe('search', () => {
  it('returns the chosen result as a Place', async () => {
    const {onChange} = await openSearch();

    await typeQuery('mlynarska 42');
    await pressButton(/^Młynarska 42/);

    expect(onChange).toHaveBeenCalledWith(PLACE);
  });

  it("sends the phone's position and shows the distance from it", async () => {
    const position = translatePoint(POINT, 0, 2500);
    const {network} = await openSearch({position});

    await typeQuery('mlynarska');

    expect(await screen.findByText(/2\.5\skm/)).toBeOnTheScreen();
    expect(network.getRequests('GET /geocode').at(-1).query).toEqual({q: 'mlynarska', ...position});
  });

  it('searches for unresolvedText without typing', async () => {
    await openSearch({unresolvedText: 'ul. Mlynarska 42'});

    expect(await screen.findByText('Młynarska 42')).toBeOnTheScreen();
  });

  it('warns about an approximate house number', async () => {
    await openSearch({results: [{...RESULT, precision: 'approximate'}]});

    await typeQuery('mlynarska 42');

    expect(await screen.findByText(/Number not on the map/)).toBeOnTheScreen();
  });

  it('offers the map when nothing is found', async () => {
    await openSearch({results: []});

    await typeQuery('nowhere');

    expect(await screen.findByText('No address found')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Choose on the map'})).toBeOnTheScreen();
  });

  it('retries a failed search', async () => {
    const {network} = await openSearch();
    network.setResponse('GET /geocode', createErrorResponse(500, 'internal_error'));
    await typeQuery('mlynarska');
    await screen.findByText('That did not work');

    network.setResponse('GET /geocode', {results: [RESULT]});
    await pressButton('Try again');

    expect(await screen.findByText('Młynarska 42')).toBeOnTheScreen();
  });
});

describe('recent addresses', () => {
  it('finds one after an offline restart', async () => {
    const services = await storeRecentPlace();
    services.network.setOnline(false);
    const {onChange} = await openSearch({services});

    await typeQuery('MLYN');
    await screen.findByText('Needs connection');
    await pressButton(/^Młynarska 42/);

    expect(onChange).toHaveBeenCalledWith(PLACE);
  });

  it('hides them from another user of the phone', async () => {
    const services = await storeRecentPlace();

    await openSearch({services, session: buildSession({team: SESSION.team})});

    expect(await screen.findByText('Find any address')).toBeOnTheScreen();
  });

  it('lists the latest choice first', async () => {
    const otherResult = {...RESULT, label: 'Wolska 1, Warszawa', name: 'Wolska 1'};
    await openSearch({services: await storeRecentPlace(), results: [otherResult]});
    await typeQuery('wolska');
    await pressButton(/^Wolska 1/);

    await pressButton(/^Address:/);

    const names = await screen.findAllByText(/^(Wolska 1|Młynarska 42)$/);
    expect(names.map(name => name.props.children)).toEqual(['Wolska 1', 'Młynarska 42']);
  });

  it('removes one', async () => {
    await openSearch({services: await storeRecentPlace()});

    await pressButton(/^Remove Młynarska 42/);

    expect(await screen.findByText('Find any address')).toBeOnTheScreen();
  });
});

describe('current location', () => {
  it('returns the position with its address', async () => {
    const {onChange} = await openSearch({position: POINT});

    await pressButton('Use my location');

    await waitFor(() => expect(onChange).toHaveBeenCalledWith(PLACE));
  });

  it("uses the phone's time zone while offline", async () => {
    const {network, onChange} = await openSearch({position: POINT});
    act(() => network.setOnline(false));

    await pressButton('Use my location');

    await waitFor(() =>
      expect(onChange).toHaveBeenCalledWith({
        ...POINT,
        address: 'Point on the map',
        timeZone: 'Europe/Berlin',
      }),
    );
  });

  it('links to the settings when the permission is denied', async () => {
    const {services} = await openSearch();
    services.permissions.deniedNames.add('location');

    await pressButton('Use my location');
    await pressButton('Open settings');

    expect(services.permissions.openSettings).toHaveBeenCalled();
  });

  it('reports a missing fix', async () => {
    await openSearch();

    await pressButton('Use my location');

    expect(await screen.findByText(/No GPS signal/)).toBeOnTheScreen();
  });
});

describe('map', () => {
  it('returns a dropped pin with its address', async () => {
    const {services, onChange} = await openSearch();
    await pressButton('Choose on the map');

    await moveMap(services, POINT);
    await screen.findByText('Młynarska 42');
    await pressButton('Use this point');

    expect(onChange).toHaveBeenCalledWith(PLACE);
  });

  it('keeps the address when the pin moves to the gate', async () => {
    const gate = translatePoint(POINT, 90, 150);
    const {services, onChange} = await renderField({value: PLACE});
    await pressButton('Mark the gate');

    await moveMap(services, gate);
    await pressButton('Use this point');

    expect(onChange).toHaveBeenCalledWith({...PLACE, ...gate});
  });

  it('warns when the gate is far from the address', async () => {
    const {services} = await renderField({value: PLACE});
    await pressButton('Mark the gate');

    await moveMap(services, translatePoint(POINT, 90, 3000));

    expect(screen.getByText(/The pin is 3\.0\skm from this address/)).toBeOnTheScreen();
  });
});
