import {ERROR_STATUS} from '@physio/contract';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {DatabaseUnavailable} from '../database/driver';
import {DiskFull} from '../disk';
import {invalidInput, Refusal} from '../errors';
import {RateLimited} from '../rateLimit';

export function toRefusal(error: Error & Partial<FastifyError>): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable || error instanceof DiskFull) {
    return new Refusal('unavailable', 'The server is busy. Try again shortly');
  }
  if (error.validation) {
    const fields: Record<string, string> = {};
    for (const {instancePath, message = 'Invalid'} of error.validation) {
      const field = instancePath.slice(1).replaceAll('/', '.') || 'body';
      fields[field] ??= message;
    }
    return invalidInput(fields);
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('too_large', error.message);
  if (status === 415) {
    return new Refusal(
      'unsupported_media',
      'Send Content-Type: application/json, or multipart/form-data for an upload',
    );
  }
  if (status < 500) return new Refusal('invalid_input', error.message);
  return new Refusal('internal_error', 'Something went wrong on the server');
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toRefusal(error);
  const status = ERROR_STATUS[refusal.code];
  if (status >= 500 && refusal !== error)
    request.log.error({err: error}, 'request failed');
  if (refusal instanceof RateLimited) {
    void reply.header('retry-after', refusal.retryAfterSec);
  }
  void reply
    .code(status)
    .type('application/json')
    .send({code: refusal.code, message: refusal.message, ...refusal.details});
}
