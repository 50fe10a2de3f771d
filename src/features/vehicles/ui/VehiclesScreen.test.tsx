import {screen, waitFor} from '@testing-library/react-native';
import {buildSession} from '@test/factories/session';
import {buildVehicle} from '@test/factories/vehicle';
import {createErrorResponse} from '@test/fakes/network';
import {fillField, pressButton, renderApp, selectOption} from '@test/renderApp';

const SAVE_PATTERN = 'PUT /vehicles/{vehicleId}';
const screens = ['More', 'Vehicles'];

function renderVehicles(initialVehicles, session = buildSession()) {
  const vehicles = [...initialVehicles];
  return renderApp({
    session,
    screens,
    responses: {
      'GET /vehicles': () => ({vehicles: [...vehicles], defaultVehicleId: null}),
      [SAVE_PATTERN]: ({body}) => vehicles.push(buildVehicle(body)),
    },
  });
}

async function openEditor() {
  const app = await renderVehicles([]);
  await pressButton('Add vehicle');
  await fillField('Name', 'Atego');
  return app;
}

/** Loads the list, then stops the app and disconnects it. */
async function cacheVehicles() {
  const app = await renderVehicles([buildVehicle({name: 'Actros'})]);
  await waitFor(() => expect([...app.services.storage.entries.values()].join()).toContain('Actros'));
  screen.unmount();
  app.network.setOnline(false);
  return app;
}

describe('list', () => {
  it('shows stored vehicles after an offline restart', async () => {
    const {services} = await cacheVehicles();

    await renderApp({services, session: null, screens});

    expect(await screen.findByText('Actros')).toBeOnTheScreen();
  });

  it('shows no stored vehicle to another user of the phone', async () => {
    const {services} = await cacheVehicles();

    await renderApp({services, session: buildSession(), screens});

    await screen.findByText('Needs connection');
    expect(screen.queryByText('Actros')).toBeNull();
  });

  it('offers no editing to a driver', async () => {
    await renderVehicles([buildVehicle({name: 'Actros'})], buildSession({user: {role: 'driver'}}));

    await screen.findByText('Actros');
    expect(screen.queryByRole('button', {name: /Edit|New vehicle/})).toBeNull();
  });
});

describe('editor', () => {
  it('lists a new vehicle after saving', async () => {
    await openEditor();

    await pressButton('Save');

    expect(await screen.findByText('Atego')).toBeOnTheScreen();
  });

  it('saves a duplicate as a new vehicle with the same figures', async () => {
    const {id, ...fields} = buildVehicle({heightM: 2.85, hazmatCapable: true}, 'van');
    const {network} = await renderVehicles([{id, ...fields}]);
    await pressButton('Duplicate');
    await fillField('Name', 'Sprinter 2');

    await pressButton('Save');

    const [request] = network.getRequests(SAVE_PATTERN);
    expect(request.body).toEqual({...fields, name: 'Sprinter 2'});
    expect(request.url).not.toContain(id);
  });

  it('accepts a decimal comma', async () => {
    const {network} = await openEditor();

    await fillField('Height', '3,85');
    await pressButton('Save');

    expect(network.getRequests(SAVE_PATTERN)).toMatchObject([{body: {heightM: 3.85}}]);
  });

  it('rejects a height of 400 and names the unit', async () => {
    const {network} = await openEditor();

    await fillField('Height', '400');
    await pressButton('Save');

    expect(await screen.findByText('Enter metres, from 1 to 5.')).toBeOnTheScreen();
    expect(network.getRequests(SAVE_PATTERN)).toEqual([]);
  });

  it('applies a preset and keeps the name', async () => {
    const {network} = await openEditor();

    await selectOption('Van 3.5 t');
    await pressButton('Save');

    expect(network.getRequests(SAVE_PATTERN)).toMatchObject([
      {body: {name: 'Atego', type: 'van', heightM: 2.7}},
    ]);
  });

  it('updates the drawing while a dimension is typed', async () => {
    await openEditor();

    await fillField('Length', '12');

    expect(screen.getByRole('img', {name: /12\.0\sm long/})).toBeOnTheScreen();
  });

  it('keeps the input when saving fails', async () => {
    const {network} = await openEditor();
    network.setResponse(SAVE_PATTERN, createErrorResponse(500, 'internal_error'));

    await pressButton('Save');

    await screen.findByText(/The server ran into a problem/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Atego');
  });

  it('asks before discarding changes', async () => {
    await openEditor();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('type of a new vehicle', () => {
  it('applies the preset of the chosen type', async () => {
    await openEditor();

    await selectOption('Van');

    expect(screen.getByLabelText('Gross weight')).toHaveDisplayValue('3.5');
  });

  it('keeps a typed height', async () => {
    await openEditor();
    await fillField('Height', '3.2');

    await selectOption('Van');

    expect(screen.getByLabelText('Height')).toHaveDisplayValue('3.2');
  });
});
