import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ERROR_STATUS } from '@contract/api/errors';
import type { ErrorBody } from '@contract/api/errors.schema';
import { TierError } from '@contract/tiers';

import { ApiError } from './api-error';

function describeBytes(bytes: number): string {
  return bytes < 2 ** 20 ? `${Math.floor(bytes / 2 ** 10)} kB` : `${Math.floor(bytes / 2 ** 20)} MB`;
}

function bodyOf(error: FastifyError, request: FastifyRequest): ErrorBody {
  const { message, validation, statusCode = 500 } = error;
  if (error instanceof ApiError) return { code: error.code, message };
  if (error instanceof TierError) return { code: 'limit', message, refusal: error.refusal };
  if (validation) {
    const [{ instancePath, keyword, params, message: fault }] = validation;
    const isTooMany = keyword === 'too_big' && params.origin === 'array';
    const field = instancePath.slice(1) || error.validationContext;
    return { code: isTooMany ? 'too-large' : 'bad-request', message: `${fault} (${field}).` };
  }
  if (statusCode === 413) {
    return {
      code: 'too-large',
      message: `This request holds at most ${describeBytes(request.routeOptions.bodyLimit)}.`,
    };
  }
  if (statusCode === 415) return { code: 'unsupported-type', message };
  if (statusCode < 500) return { code: 'bad-request', message };
  return { code: 'internal', message: 'Something went wrong on the server. Try again in a moment.' };
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const body = bodyOf(error, request);
  const status = ERROR_STATUS[body.code];
  if (status >= 500) request.log.error({ err: error }, 'A request failed');
  else if (error instanceof ApiError && error.cause)
    request.log.warn({ err: error }, 'A request was refused');
  void reply.status(status).type('application/json').send(body);
}
