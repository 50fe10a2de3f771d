import {z} from 'zod';
import {LOCALES} from '@domain/locale';
import {defineOperation} from '../../http/operation';
import {idSchema} from '../../http/schemas';
import {MAX_PHOTO_BYTE_COUNT, MAX_PHOTO_PIXEL_COUNT} from './encodePhoto';
import {createPodPdf, getPhoto, receivePhoto} from './service';

const photoParamsSchema = z.object({podId: idSchema, photoId: idSchema});

export const podOperations = [
  defineOperation({
    operationId: 'uploadPodPhoto',
    summary: `Stores a photo of a POD once: JPEG, PNG or WebP with at most ${MAX_PHOTO_PIXEL_COUNT} pixels`,
    method: 'put',
    path: '/pods/{podId}/photos/{photoId}',
    access: 'driver',
    // The POD that lists the photo has already been checked against the trial and the membership.
    isAllowedAfterTrial: true,
    isAllowedAfterRemoval: true,
    params: photoParamsSchema,
    upload: {fieldName: 'image', maxByteCount: MAX_PHOTO_BYTE_COUNT},
    handleRequest: (dependencies, {caller, params, file}) => receivePhoto(dependencies, caller, params, file),
  }),
  defineOperation({
    operationId: 'getPodPhoto',
    summary: 'Returns a photo of a POD',
    method: 'get',
    path: '/pods/{podId}/photos/{photoId}',
    access: 'driver',
    params: photoParamsSchema,
    response: {contentType: 'image/jpeg'},
    async handleRequest({db}, {caller, params, response}) {
      const jpeg = await getPhoto(db, caller, params);
      response.type('jpeg').send(jpeg);
    },
  }),
  defineOperation({
    operationId: 'getPodPdf',
    summary: "Returns a POD as a one-page PDF, by default in the caller's language",
    method: 'get',
    path: '/pods/{podId}/pdf',
    access: 'driver',
    params: z.object({podId: idSchema}),
    query: z.object({locale: z.enum(LOCALES).optional()}),
    response: {contentType: 'application/pdf'},
    async handleRequest({db}, {caller, params, query, response}) {
      const pdf = await createPodPdf(db, caller, params.podId, query.locale ?? caller.user.locale);
      response.type('pdf').send(pdf);
    },
  }),
];
