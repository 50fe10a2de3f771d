import {describe, expect, it} from 'vitest';
import {DAY_MS} from '@domain/time';
import {buildVehicle} from '../../../test/factories/vehicle';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();

const putVehicle = (client, vehicle) => client.put(`/vehicles/${vehicle.id}`).send(vehicle);
const getFleet = async client => (await client.get('/vehicles')).body;

async function createOwnerWithVehicle() {
  const owner = await server.createMember();
  const vehicle = buildVehicle();
  await putVehicle(owner.client, vehicle).expect(200);
  return {...owner, vehicle};
}

describe('PUT /vehicles/{vehicleId}', () => {
  it('creates a vehicle that the drivers of the team can list', async () => {
    const {team, vehicle} = await createOwnerWithVehicle();
    const driver = await server.createMember({role: 'driver', team});

    expect((await getFleet(driver.client)).vehicles).toEqual([vehicle]);
  });

  it('replaces the vehicle with the same ID', async () => {
    const {client, vehicle} = await createOwnerWithVehicle();

    await putVehicle(client, {...vehicle, heightM: 3.8});

    expect((await getFleet(client)).vehicles).toEqual([{...vehicle, heightM: 3.8}]);
  });

  it('defaults axleCount, co2Class and payloadKg by type and weight', async () => {
    const {client} = await server.createMember();
    const vehicle = buildVehicle({
      grossWeightT: 26,
      axleCount: undefined,
      co2Class: undefined,
      payloadKg: undefined,
    });

    const {body} = await putVehicle(client, vehicle);

    expect(body).toMatchObject({axleCount: 3, co2Class: 1, payloadKg: 15_600});
  });

  it('rejects heightM 400 with the range in metres', async () => {
    const {client} = await server.createMember();

    const response = await putVehicle(client, buildVehicle({heightM: 400}));

    expect(response.status).toBe(400);
    expect(response.body.details.issues).toEqual([
      {path: ['heightM'], code: 'range_meters', params: {min: 1, max: 5}},
    ]);
  });

  it('stores SQL and HTML syntax in name as text', async () => {
    const {client} = await server.createMember();
    const name = `'); DROP TABLE vehicles; <b>Żuk</b>`;

    expect((await putVehicle(client, buildVehicle({name}))).body.name).toBe(name);
  });

  it('rejects a NUL character in name', async () => {
    const {client} = await server.createMember();

    expect((await putVehicle(client, buildVehicle({name: 'a\0b'}))).status).toBe(400);
  });

  it('returns 403 for a driver', async () => {
    const {client} = await server.createMember({role: 'driver'});

    expect(await putVehicle(client, buildVehicle())).toMatchObject({status: 403, body: {code: 'forbidden'}});
  });

  it('returns 403 after the trial', async () => {
    const {client} = await server.createMember();
    server.clock.advanceBy(31 * DAY_MS);

    expect(await putVehicle(client, buildVehicle())).toMatchObject({
      status: 403,
      body: {code: 'trial_expired'},
    });
  });

  it("does not modify another team's vehicle with the same ID", async () => {
    const {client, vehicle} = await createOwnerWithVehicle();
    const otherOwner = await server.createMember();

    await putVehicle(otherOwner.client, {...vehicle, heightM: 2});

    expect((await getFleet(client)).vehicles).toEqual([vehicle]);
  });
});

describe('DELETE /vehicles/{vehicleId}', () => {
  it('removes the vehicle and its selection as default', async () => {
    const {client, vehicle} = await createOwnerWithVehicle();
    await client.put('/default-vehicle').send({vehicleId: vehicle.id});

    await client.delete(`/vehicles/${vehicle.id}`);

    expect(await getFleet(client)).toEqual({vehicles: [], defaultVehicleId: null});
  });

  it("returns 404 for another team's vehicle", async () => {
    const {vehicle} = await createOwnerWithVehicle();
    const otherOwner = await server.createMember();

    expect((await otherOwner.client.delete(`/vehicles/${vehicle.id}`)).status).toBe(404);
  });
});

describe('PUT /default-vehicle', () => {
  it('sets the default of the caller only', async () => {
    const owner = await createOwnerWithVehicle();
    const driver = await server.createMember({role: 'driver', team: owner.team});

    await driver.client.put('/default-vehicle').send({vehicleId: owner.vehicle.id});

    expect((await getFleet(driver.client)).defaultVehicleId).toBe(owner.vehicle.id);
    expect((await getFleet(owner.client)).defaultVehicleId).toBeNull();
  });

  it("returns 404 for another team's vehicle", async () => {
    const {vehicle} = await createOwnerWithVehicle();
    const otherOwner = await server.createMember();

    expect((await otherOwner.client.put('/default-vehicle').send({vehicleId: vehicle.id})).status).toBe(404);
  });
});
