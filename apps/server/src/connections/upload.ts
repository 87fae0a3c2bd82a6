import { MAX_UPLOAD_BYTES, UPLOAD_TOO_LARGE } from '@fudemichi/protocol';
import type { FastifyRequest } from 'fastify';
import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ApiError } from '../errors';

/** Room for the boundaries and headers around the file. */
const ENVELOPE_BYTES = 10_000;

const tooLarge = (): ApiError =>
  new ApiError(413, 'too_large', UPLOAD_TOO_LARGE, { connection: 'close' });

async function save(request: FastifyRequest, path: string): Promise<void> {
  const part = await request.file({ limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, parts: 10 } });
  if (part?.fieldname !== 'file') {
    throw new ApiError(400, 'bad_request', 'Send the file in the multipart field "file".');
  }
  await pipeline(part.file, createWriteStream(path));
  if (part.file.truncated) throw tooLarge();
}

/** Streams the request's file to disk, hands it to `read`, and deletes it whatever happens. */
export async function withUpload<Result>(
  request: FastifyRequest,
  read: (path: string) => Promise<Result>,
): Promise<Result> {
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES + ENVELOPE_BYTES)
    throw tooLarge();
  const folder = await mkdtemp(join(tmpdir(), `fudemichi-upload-${request.accountId}-`));
  try {
    const path = join(folder, 'file');
    await save(request, path);
    return await read(path);
  } finally {
    await rm(folder, { recursive: true });
  }
}
