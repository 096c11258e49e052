import { z } from 'zod';

import { isShareActive, type LocationShare, locationShareSchema } from './locationShare';

/** What a phone knows about its user's shares. Each list has at most one entry per viewer. */
export const ownSharesSchema = z.object({
  serverShares: z.array(locationShareSchema),
  /** Starts (`active` true) and stops that the server has not acknowledged. */
  pendingShares: z.array(locationShareSchema),
});
export type OwnShares = z.infer<typeof ownSharesSchema>;

/** A friend who can see the user, or will once the server has the share. */
export interface Viewer {
  share: LocationShare;
  status: 'starting' | 'active' | 'stopping';
}

/** Returns `shares` with each of `replacements` in place of the share for the same viewer. */
export function replaceShares(
  shares: readonly LocationShare[],
  replacements: readonly LocationShare[],
): LocationShare[] {
  const viewerIds = replacements.map(({ viewerId }) => viewerId);
  return [...shares.filter(({ viewerId }) => !viewerIds.includes(viewerId)), ...replacements];
}

/** Returns the viewers in a stable order. A stop stays listed until the server has it. */
export function getViewers({ serverShares, pendingShares }: OwnShares, nowMs: number): Viewer[] {
  return replaceShares(serverShares, pendingShares)
    .flatMap((share): Viewer[] => {
      const isPending = pendingShares.includes(share);
      if (isPending && !share.active) return [{ share, status: 'stopping' }];
      return isShareActive(share, nowMs) ? [{ share, status: isPending ? 'starting' : 'active' }] : [];
    })
    .sort((left, right) => left.share.viewerId.localeCompare(right.share.viewerId));
}

export function isSharingWith(viewers: readonly Viewer[], friendId: string): boolean {
  return viewers.some(({ share }) => share.viewerId === friendId && share.active);
}
