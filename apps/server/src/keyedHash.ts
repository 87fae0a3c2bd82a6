import { createHmac } from 'node:crypto';

/** For what a plain hash would not hide: all the six-digit codes can be tried in a second. */
export function keyedHash(secretKey: Buffer, ...parts: string[]): Buffer {
  return createHmac('sha256', secretKey).update(JSON.stringify(parts)).digest();
}
