import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {getItem} from '@domain/arrays';
import type {OrderFields} from '@domain/order';
import {createConsignment, type PodFields} from '@domain/pod';
import {createSignaturePath, type Stroke} from '@domain/signature';
import type {MutationOfType} from '@domain/sync/mutation';
import type {Instant} from '@domain/time';
import {GOODS_PICTURES} from '../../../dev/samples/goodsPictures';
import {storePhoto} from '../../src/modules/pods/service';
import type {TeamTransaction} from '../../src/modules/sync/changeLog';

const HANDOVERS = [
  {signerName: 'Katharina Brandl', remarks: ''},
  {signerName: 'Michał Żółtowski', remarks: 'Film torn on one pallet, goods undamaged. 9 pallets exchanged.'},
];

const POINTS_PER_LETTER = 12;

let cachedPhotos: Promise<Buffer[]> | undefined;

/** Imitates handwriting with one slanted loop per letter, and underlines it. */
function drawSignature(name: string): Stroke[] {
  const letters = [...name.replace(' ', '')].slice(0, 11);
  const loops = letters.flatMap((letter, letterIndex) => {
    const height = /[\p{Lu}bdfhklłt]/u.test(letter)
      ? 150 - 6 * letterIndex
      : 30 + (letter.charCodeAt(0) % 5) * 7;
    return Array.from({length: POINTS_PER_LETTER}, (_value, pointIndex) => {
      const phase = pointIndex / POINTS_PER_LETTER;
      const rise = height * Math.sin(Math.PI * phase) ** 2;
      const advance = 36 * (letterIndex + phase);
      return {
        x: Math.round(70 + advance + 0.12 * height * Math.sin(2 * Math.PI * phase) + 0.35 * rise),
        y: Math.round(225 - rise - 0.08 * advance),
      };
    });
  });
  return [
    [...loops, {x: 490, y: 195}, {x: 545, y: 150}],
    [
      {x: 130, y: 262},
      {x: 300, y: 226},
      {x: 480, y: 222},
    ],
  ];
}

export function createSamplePod(order: OrderFields, stopIndex: number, scannedAt: Instant): PodFields {
  const {delivery, barcodes} = order;
  const handover = getItem(HANDOVERS, stopIndex % HANDOVERS.length);
  return {
    ...handover,
    signaturePath: createSignaturePath(drawSignature(handover.signerName)),
    photoIds: [randomUUID(), randomUUID()],
    location: {lat: delivery.lat, lon: delivery.lon, accuracyM: 6},
    consignment: createConsignment(
      order,
      delivery,
      barcodes.map(barcode => ({barcode, scannedAt, isExpected: true})),
    ),
  };
}

export async function storeSamplePhotos(
  transaction: TeamTransaction,
  {podId, fields}: MutationOfType<'recordPod'>,
): Promise<void> {
  cachedPhotos ??= Promise.all(
    [GOODS_PICTURES.cartons, GOODS_PICTURES.label].map(svg => sharp(Buffer.from(svg)).jpeg().toBuffer()),
  );
  const photos = await cachedPhotos;
  for (const [index, photoId] of fields.photoIds.entries())
    await storePhoto(transaction, {podId, photoId}, getItem(photos, index));
}
