import type { MultipartFile } from '@fastify/multipart';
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

/** A failure of our own disk names its system call. Any other is in what was sent. */
function blameSender(error: NodeJS.ErrnoException): never {
  if (error.syscall) throw error;
  throw new ApiError(400, 'bad_request', 'The file did not arrive whole. Send it again.');
}

async function fileOf(request: FastifyRequest): Promise<MultipartFile['file']> {
  const declaredBytes = Number(request.headers['content-length']);
  if (declaredBytes > MAX_UPLOAD_BYTES + ENVELOPE_BYTES) throw tooLarge();
  const limits = { fileSize: MAX_UPLOAD_BYTES, files: 1, parts: 10 };
  const part = await request.file({ limits }).catch(blameSender);
  if (part?.fieldname === 'file') return part.file;
  throw new ApiError(400, 'bad_request', 'Send the file in the multipart field "file".');
}

/** Streams the request's file to disk, hands it to `read`, and deletes it whatever happens. */
export async function withUpload<Result>(
  request: FastifyRequest,
  read: (path: string) => Promise<Result>,
): Promise<Result> {
  const file = await fileOf(request);
  const folder = await mkdtemp(join(tmpdir(), `fudemichi-upload-${request.accountId}-`));
  try {
    const path = join(folder, 'file');
    await pipeline(file, createWriteStream(path)).catch(blameSender);
    if (file.truncated) throw tooLarge();
    return await read(path);
  } finally {
    await rm(folder, { recursive: true });
  }
}
