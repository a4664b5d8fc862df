import pino from 'pino';

// Other error properties, such as PostgreSQL's `detail`, can hold contacts and record values.
const serializeError = ({name, code, stack}) => ({name, code, stack});

/** Returns a JSON logger. Log an error under the `error` key, so that only its safe properties are written. */
export function createLogger(level, destination) {
  return pino({level, serializers: {error: serializeError}}, destination);
}
