import {defineOperation} from '../../http/operation';
import {scanParamsSchema, scanSchema} from './schemas';
import {createScan, getScanImage} from './service';

export const scanOperations = [
  defineOperation({
    operationId: 'createScan',
    summary: 'Reads the fields of an order from a photo of a document. No order is created.',
    method: 'post',
    path: '/scans',
    access: 'driver',
    upload: {fieldName: 'image', maxByteCount: 12 * 1024 * 1024},
    response: scanSchema,
    handleRequest(dependencies, {caller, file, response}) {
      const disconnection = new AbortController();
      response.once('close', () => disconnection.abort());
      return createScan(dependencies, caller, file, disconnection.signal);
    },
  }),

  defineOperation({
    operationId: 'getScanImage',
    summary: 'Returns the photo of a scan',
    method: 'get',
    path: '/scans/{scanId}/image',
    access: 'driver',
    params: scanParamsSchema,
    response: {contentType: 'image/jpeg'},
    async handleRequest({db}, {caller, params: {scanId}, response}) {
      const jpeg = await getScanImage(db, caller, scanId);
      response.type('jpeg').send(jpeg);
    },
  }),
];
