import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {describe, expect, it} from 'vitest';
import {MAX_PHOTO_BYTE_COUNT} from '../../src/modules/pods/encodePhoto';
import {buildRecordPod} from '../../../test/factories/pod';
import {TEST_NOW} from '../../../test/factories/time';
import {createTeamWithRoute} from '../support/syncTeam';
import {setUpTestServer} from '../support/testServer';
import {createImage, createTeamWithPod, fetchPods, JPEG, uploadPhoto} from './podSupport';

const server = setUpTestServer();

const fetchMetadata = async (member, photoPath) =>
  sharp((await member.client.get(photoPath).expect(200)).body).metadata();

describe('upload', () => {
  it("tells the dispatcher's phone when the last photo has arrived", async () => {
    const {dispatcher, driver, photoPath} = await createTeamWithPod(server);
    await dispatcher.synchronize();

    await uploadPhoto(driver, photoPath).expect(204);

    expect((await dispatcher.synchronize()).changes.pods.updated).toMatchObject([{pendingPhotoIds: []}]);
  });

  it('re-encodes a photo upright, smaller and without its metadata', async () => {
    const {driver, photoPath} = await createTeamWithPod(server);

    await uploadPhoto(
      driver,
      photoPath,
      await createImage(4000, 3000).withMetadata({orientation: 6}).jpeg().toBuffer(),
    );

    const {width, height, exif} = await fetchMetadata(driver, photoPath);
    expect({width, height, exif}).toEqual({width: 1440, height: 1920, exif: undefined});
  });

  it('keeps the first upload of a photo', async () => {
    const {driver, photoPath} = await createTeamWithPod(server);
    await uploadPhoto(driver, photoPath);

    await uploadPhoto(driver, photoPath, await createImage(10, 10).png().toBuffer()).expect(204);

    expect((await fetchMetadata(driver, photoPath)).width).toBe(64);
  });

  it.each([
    ['a file above the size limit', () => Buffer.alloc(MAX_PHOTO_BYTE_COUNT + 1), 'payload_too_large'],
    ['an image above the pixel limit', () => createImage(5001, 5000).jpeg().toBuffer(), 'payload_too_large'],
    [
      'an SVG file',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      'photo_unreadable',
    ],
    ['a truncated JPEG', () => JPEG.subarray(0, -12), 'photo_unreadable'],
    ['an empty file', () => Buffer.alloc(0), 'photo_unreadable'],
  ])('refuses %s', async (_name, createFile, expectedCode) => {
    const {driver, photoPath} = await createTeamWithPod(server);

    const {body} = await uploadPhoto(driver, photoPath, await createFile());

    expect(body.code).toBe(expectedCode);
  });

  it('refuses a photo that the POD does not list', async () => {
    const {driver, mutation} = await createTeamWithPod(server);

    await uploadPhoto(driver, `/pods/${mutation.podId}/photos/${randomUUID()}`).expect(404);
  });

  it('refuses a member who did not capture the POD', async () => {
    const {dispatcher, photoPath} = await createTeamWithPod(server);

    await uploadPhoto(dispatcher, photoPath).expect(403);
  });

  it('accepts proof that was captured before the trial expired', async () => {
    const {team, driver, order, route} = await createTeamWithRoute(server);
    const mutation = buildRecordPod(route, order, {photoIds: [randomUUID()]});
    await server.dependencies.db.execute('UPDATE teams SET trial_ends_at = $2 WHERE id = $1', [
      team.id,
      TEST_NOW,
    ]);
    server.clock.advanceBy(60_000);

    await driver.applyMutations({...mutation, createdAt: TEST_NOW});
    await uploadPhoto(driver, `/pods/${mutation.podId}/photos/${mutation.fields.photoIds[0]}`);

    expect(await fetchPods(driver)).toMatchObject([{pendingPhotoIds: []}]);
  });
});

describe('access', () => {
  it.each([
    ['the owner of another team', () => ({role: 'owner'})],
    ['a driver of another route', team => ({role: 'driver', team})],
  ])('hides the photo and the PDF from %s', async (_name, getMemberOptions) => {
    const {team, driver, photoPath, pdfPath} = await createTeamWithPod(server);
    await uploadPhoto(driver, photoPath);

    const {client} = await server.createMember(getMemberOptions(team));

    await client.get(photoPath).expect(404);
    await client.get(pdfPath).expect(404);
  });

  it('requires a token for a photo', async () => {
    const {photoPath} = await createTeamWithPod(server);

    await server.createClient().get(photoPath).expect(401);
  });
});
