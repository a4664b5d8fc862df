// Maps every failure to an HTTP status and a `{code, message, field?}` body.
import {STATUS_CODES} from 'node:http';
import {DomainError} from '@smetka/domain/errors';
import {isPlanErrorCode} from '@smetka/domain/plan';
import {isRefusedValueError} from '../database/connection.js';

const CODES_BY_STATUS = {
  401: 'unauthorized',
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'body_too_large',
  415: 'unsupported_media_type',
};

export class ApiError extends DomainError {
  /** @param {{field?: string, cause?: unknown, retryAfterSeconds?: number}} [details] */
  constructor(status, code, message, details = {}) {
    super(code, message, details);
    this.name = 'ApiError';
    this.status = status;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function createRecordNotFoundError(table, id) {
  return new ApiError(
    404,
    'record_not_found',
    `${table} has no record with id ${id}`,
  );
}

const CONFLICT_CODES = [
  'agreement_conflict',
  'certificate_conflict',
  'delete_conflict',
  'document_deleted',
];

function getDomainErrorStatus(code) {
  if (CONFLICT_CODES.includes(code)) {
    return 409;
  }
  if (isPlanErrorCode(code)) {
    return 403;
  }
  return code === 'record_not_found' ? 404 : 400;
}

function describeHttpError({status, message, limit, expose, errors}) {
  const description = {
    status,
    code: CODES_BY_STATUS[status] ?? 'invalid_request',
  };
  if (limit) {
    return {
      ...description,
      message: `The request body must be at most ${limit} bytes`,
    };
  }
  return {
    ...description,
    // The message of a failed file read holds a path on the server.
    message: expose === false ? STATUS_CODES[status] : message,
    field: status === 400 ? errors?.[0]?.path.split('/').pop() : undefined,
  };
}

/** Returns `{status, code, message, field}` for `error`. An unexpected error gets 500 and no details. */
export function describeError(error) {
  const {status, code, message, field} = error;
  if (error instanceof DomainError) {
    return {
      status: status ?? getDomainErrorStatus(code),
      code,
      message,
      field,
    };
  }
  if (isRefusedValueError(error)) {
    return {
      status: 400,
      code: 'invalid_value',
      message: `A value cannot be stored (SQLSTATE ${code})`,
    };
  }
  // Express, its body parsers and the OpenAPI validator set `status`.
  if (status >= 400 && status < 500) {
    return describeHttpError(error);
  }
  return {
    status: 500,
    code: 'server_error',
    message: 'The server failed to handle the request',
  };
}

export function handleError(error, request, response, _next) {
  const {status, ...body} = describeError(error);
  const isCancelledDownload = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
  if (status >= 500 && !isCancelledDownload) {
    request.log.error({error}, 'request failed');
  }
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (error.retryAfterSeconds) {
    response.set('Retry-After', String(error.retryAfterSeconds));
  }
  response.status(status).type('json').json(body);
}
