import { SECOND_MS } from '@/domain/time';
import { AwsClient } from 'aws4fetch';

const UPLOAD_URL_LIFETIME_S = 15 * 60;
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_RETRY_COUNT = 2;

export interface ObjectStorage {
  /** The address from which the app reads the objects. */
  readonly publicBaseUrl: string;
  /** Returns a URL that accepts a PUT of exactly this key, type and size. */
  presignUpload(key: string, content: { contentType: string; sizeBytes: number }): Promise<string>;
  /** Does nothing if the object does not exist. */
  deleteObject(key: string): Promise<void>;
  /** Returns the first page, of up to 1,000 keys, that begin with `prefix`. */
  listKeys(prefix: string): Promise<string[]>;
}

interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
  publicBaseUrl: string;
}

/** Uses path-style addresses, which every S3-compatible server accepts. */
export function createS3ObjectStorage({
  endpoint,
  bucket,
  publicBaseUrl,
  ...credentials
}: S3Options): ObjectStorage {
  const client = new AwsClient({ ...credentials, service: 's3', retries: MAX_RETRY_COUNT });
  const bucketUrl = `${endpoint.replace(/\/$/, '')}/${bucket}`;

  async function sendRequest(method: string, url: string): Promise<string> {
    const response = await client.fetch(url, { method, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    const body = await response.text();
    if (!response.ok) throw new Error(`Object storage responded to ${method} with status ${response.status}`);
    return body;
  }

  return {
    publicBaseUrl,
    async presignUpload(key, { contentType, sizeBytes }) {
      const request = await client.sign(`${bucketUrl}/${key}?X-Amz-Expires=${UPLOAD_URL_LIFETIME_S}`, {
        method: 'PUT',
        headers: { 'Content-Type': contentType, 'Content-Length': String(sizeBytes) },
        // Without `allHeaders`, aws4fetch leaves these two headers out of the signature.
        aws: { signQuery: true, allHeaders: true },
      });
      return request.url;
    },
    async deleteObject(key) {
      await sendRequest('DELETE', `${bucketUrl}/${key}`);
    },
    async listKeys(prefix) {
      const listing = await sendRequest(
        'GET',
        `${bucketUrl}?list-type=2&prefix=${encodeURIComponent(prefix)}`,
      );
      // The keys that `presignUpload` is given hold no character that XML escapes.
      return listing.match(/(?<=<Key>)[^<]+/g) ?? [];
    },
  };
}
