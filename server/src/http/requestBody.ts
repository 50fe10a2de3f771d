import {promisify} from 'node:util';
import express, {type Request, type Response} from 'express';
import multer from 'multer';
import {ApiError} from './apiError';
import type {Upload} from './operation';

export const MAX_JSON_BYTE_COUNT = 2 * 1024 * 1024;

const parseJson = promisify(express.json({limit: MAX_JSON_BYTE_COUNT}));

export async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  await parseJson(request, response);
  return request.body;
}

export async function readUploadedFile(
  {fieldName, maxByteCount}: Upload,
  request: Request,
  response: Response,
): Promise<Buffer> {
  const parseMultipart = promisify(
    multer({limits: {fileSize: maxByteCount, files: 1, fields: 0}}).single(fieldName),
  );
  try {
    await parseMultipart(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError(413, 'payload_too_large', `${fieldName} exceeds ${maxByteCount} bytes`, {
        maxByteCount,
      });
    }
    throw new ApiError(400, 'malformed_request', `Multipart body must hold only the file field ${fieldName}`);
  }
  if (!request.file)
    throw new ApiError(400, 'malformed_request', `Multipart file field ${fieldName} is missing`);
  return request.file.buffer;
}
