import { truncateText } from '@/domain/text';

/** A wider label would collide with other markers, and the map would hide it. */
const MAX_MARKER_NAME_LENGTH = 12;

export function formatMarkerName(nickname: string): string {
  const name = truncateText(nickname, MAX_MARKER_NAME_LENGTH);
  return name === nickname ? name : `${name.trimEnd()}…`;
}
