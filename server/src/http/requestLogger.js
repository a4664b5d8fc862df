import {pinoHttp} from 'pino-http';

/** Logs each request by its route pattern. URLs hold link tokens and headers hold session tokens. */
export function createRequestLogger(logger) {
  const describeRequest = (request, response, {responseTime}) => ({
    method: request.method,
    route: request.openapi?.openApiRoute,
    status: response.statusCode,
    responseTime,
  });
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, values) =>
      describeRequest(request, response, values),
  });
}
