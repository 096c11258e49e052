import { type ContentType, MEDIA_FORMATS } from './media';

/** `<owner id>/<media id>.<extension>`. The character set excludes `..`, escapes, queries and fragments. */
const OBJECT_KEY_PATTERN = /^[\w-]+\/[\w-]+\.\w+$/;

export function getUserKeyPrefix(userId: string): string {
  return `${userId}/`;
}

export function createObjectKey(ownerId: string, mediaId: string, contentType: ContentType): string {
  return `${getUserKeyPrefix(ownerId)}${mediaId}.${MEDIA_FORMATS[contentType].extension}`;
}

/** Returns the key of the object that `url` names, or null if it names none in the store at `baseUrl`. */
export function getObjectKey(url: string, baseUrl: string): string | null {
  const prefix = getObjectUrl('', baseUrl);
  const key = url.slice(prefix.length);
  return url.startsWith(prefix) && OBJECT_KEY_PATTERN.test(key) ? key : null;
}

export function getObjectUrl(key: string, baseUrl: string): string {
  return `${baseUrl.replace(/\/$/, '')}/${key}`;
}

/** Users write media URLs. Loading one from another host would reveal the reader's IP address to its writer. */
export function isStoreUrl(url: string, baseUrl: string): boolean {
  return getObjectKey(url, baseUrl) !== null;
}
