import type { ErrorReply } from '@fudemichi/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A refusal that the caller is told about. Its message is written for a learner to read. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

function asApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    // A page of bad rows has thousands of faults, and the first says enough.
    const [{ instancePath, message }] = error.validation;
    const place = `${error.validationContext}${instancePath}`;
    return new ApiError(400, 'bad_request', `${place}: ${message}`);
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return new ApiError(status, 'too_large', error.message);
  if (status < 500) return new ApiError(status, 'bad_request', error.message);
  return new ApiError(500, 'server_error', 'Something went wrong on the server. Try again later.');
}

export function replyWithError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, headers } = asApiError(error);
  if (status === 500) request.log.error({ err: error }, 'A request failed');
  const body: ErrorReply = { code, message };
  reply.code(status).headers(headers).send(body);
}
