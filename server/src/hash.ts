import {createHash} from 'node:crypto';

export function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}
