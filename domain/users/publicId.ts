/** Omits 0, 1, I, L and O, which are confused when an ID is read aloud or copied by hand. */
export const PUBLIC_ID_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const PUBLIC_ID_LENGTH = 8;

/** Splits `publicId` into two groups for display. */
export function formatPublicId(publicId: string): string {
  const groupLength = PUBLIC_ID_LENGTH / 2;
  return `${publicId.slice(0, groupLength)} ${publicId.slice(groupLength)}`;
}
