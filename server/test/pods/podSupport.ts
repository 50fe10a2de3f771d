import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {buildStopEvent} from '../../../test/factories/mutation';
import {buildRecordPod} from '../../../test/factories/pod';
import {createTeamWithRoute} from '../support/syncTeam';

export function createImage(width = 64, height = 48) {
  return sharp({create: {width, height, channels: 3, background: 'tan'}});
}

export const JPEG = await createImage().jpeg().toBuffer();

export const fetchPods = async member => (await member.postSync()).changes.pods.updated;

export const uploadPhoto = (member, photoPath, image = JPEG) =>
  member.client.put(photoPath).attach('image', image, 'image.jpg');

/** Creates a team whose driver has sent a POD, but not yet its photos. */
export async function createTeamWithPod(server, {order, fields} = {}) {
  const team = await createTeamWithRoute(server, {order});
  const mutation = buildRecordPod(team.route, team.order, {photoIds: [randomUUID()], ...fields});
  await team.driver.applyMutations(buildStopEvent(team.route, team.order.pickup), mutation);
  const photoPaths = mutation.fields.photoIds.map(photoId => `/pods/${mutation.podId}/photos/${photoId}`);
  return {...team, mutation, photoPaths, photoPath: photoPaths[0], pdfPath: `/pods/${mutation.podId}/pdf`};
}
