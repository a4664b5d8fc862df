// Media storage in a bucket of an S3-compatible service.
import {AwsClient} from 'aws4fetch';

const REQUEST_TIMEOUT_MS = 30_000;
const RETRY_COUNT = 2;

/** @returns {import('./mediaStorage.js').MediaStorage} */
export function createS3Storage(config) {
  const bucketUrl = config.S3_BUCKET_URL.replace(/\/$/, '');
  const client = new AwsClient({
    service: 's3',
    region: config.S3_REGION,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    retries: RETRY_COUNT,
  });

  /** Returns the response body, or null when the bucket has no object `key`. */
  async function sendRequest(method, key, body) {
    const response = await client.fetch(`${bucketUrl}/${key}`, {
      method,
      body,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) {
      return bytes;
    }
    // A missing bucket is also a 404, and must not pass for a missing photo.
    const errorCode = /<Code>(\w+)<\/Code>/.exec(bytes.toString())?.[1];
    if (errorCode === 'NoSuchKey' && method !== 'PUT') {
      return null;
    }
    throw new Error(
      `S3 ${method} failed with status ${response.status} and code ${errorCode}`,
    );
  }

  return {
    writeObject: (key, bytes) => sendRequest('PUT', key, bytes),
    readObject: key => sendRequest('GET', key),
    deleteObject: key => sendRequest('DELETE', key),
  };
}
