import { z } from 'zod';

import type { MessageContent } from '@/domain/chats/message';
import type { OutgoingContent } from '@/domain/chats/outgoingMessage';
import { AppError } from '@/domain/errors';
import { type Coordinate, namedCoordinateSchema } from '@/domain/geo/coordinate';
import { idSchema } from '@/domain/id';
import { type RoutePlan, routePlanSchema, type ViaPoint } from '@/domain/routing/routePlan';

/** Matches `scheme` in app.config.ts. */
const LINK_PREFIX = 'flockway://';
const COORDINATE_DECIMAL_COUNT = 6;
const RECORDED_PREFIX = 'r';
const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

const appLinkSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('location'), place: namedCoordinateSchema }),
  z.object({ kind: z.literal('route'), plan: routePlanSchema }),
  z.object({ kind: z.literal('work'), trackId: idSchema }),
  z.object({ kind: z.literal('post'), postId: idSchema }),
]);
export type AppLink = z.infer<typeof appLinkSchema>;

/**
 * A point is `lat_lon` or `lat_lon_heading`, after `RECORDED_PREFIX` if it comes from a recording. The
 * underscore needs no escaping, which shortens links.
 */
function formatPoint({ lat, lon, headingDeg, isRecorded }: Coordinate & Partial<ViaPoint>): string {
  const values = typeof headingDeg === 'number' ? [lat, lon, Math.round(headingDeg)] : [lat, lon];
  const text = values.map((value) => Number(value.toFixed(COORDINATE_DECIMAL_COUNT))).join('_');
  return isRecorded ? RECORDED_PREFIX + text : text;
}

function parsePoint(text: string | null): object {
  const values = (text ?? '').split('_').map((value) => (DECIMAL_PATTERN.test(value) ? Number(value) : NaN));
  return { lat: values[0], lon: values[1], headingDeg: values[2] ?? null };
}

function parseViaPoint(text: string): object {
  if (!text.startsWith(RECORDED_PREFIX)) return parsePoint(text);
  return { ...parsePoint(text.slice(RECORDED_PREFIX.length)), isRecorded: true };
}

/** `mode` is required and comes last, so that a truncated link fails to parse instead of opening another route. */
function getRouteParameters(plan: RoutePlan): string[][] {
  return [
    ['to', formatPoint(plan.destination)],
    ['name', plan.destination.name],
    ...plan.viaPoints.map((viaPoint) => ['via', formatPoint(viaPoint)]),
    ...(plan.avoidsMotorways ? [['avoid', 'motorways']] : []),
    ...(plan.avoidsTolls ? [['avoid', 'tolls']] : []),
    ['mode', plan.mode],
  ];
}

function getParameters(link: AppLink): URLSearchParams {
  switch (link.kind) {
    case 'location':
      return new URLSearchParams({ to: formatPoint(link.place), name: link.place.name });
    case 'route':
      return new URLSearchParams(getRouteParameters(link.plan));
    case 'work':
      return new URLSearchParams({ id: link.trackId });
    case 'post':
      return new URLSearchParams({ id: link.postId });
  }
}

export function formatLink(link: AppLink): string {
  return `${LINK_PREFIX}${link.kind}?${getParameters(link).toString()}`;
}

/** False for a URL that only launches the app: the scheme without a path, or the scheme of a development build. */
export function hasLinkTarget(url: string): boolean {
  return url.toLowerCase().startsWith(LINK_PREFIX) && /[^/]/.test(url.slice(LINK_PREFIX.length));
}

/** Throws `chats/LINK_INVALID`. */
export function parseLink(url: string): AppLink {
  const [, kind, query] = /^(\w+)\/?\?([^#]*)/.exec(url.slice(LINK_PREFIX.length)) ?? [];
  const parameters = new URLSearchParams(query);
  const place = { ...parsePoint(parameters.get('to')), name: parameters.get('name') };
  // The schema strips the fields of the other kinds.
  const link = appLinkSchema.safeParse({
    kind,
    place,
    trackId: parameters.get('id'),
    postId: parameters.get('id'),
    plan: {
      destination: place,
      mode: parameters.get('mode'),
      viaPoints: parameters.getAll('via').map(parseViaPoint),
      avoidsMotorways: parameters.getAll('avoid').includes('motorways'),
      avoidsTolls: parameters.getAll('avoid').includes('tolls'),
    },
  });
  if (!hasLinkTarget(url) || !link.success) throw new AppError('chats/LINK_INVALID');
  return link.data;
}

/** Returns the link that opens a card, or null if `content` is not a card. */
export function getCardLink(content: MessageContent | OutgoingContent): AppLink | null {
  if (content.kind === 'location') return { kind: 'location', place: content.body.place };
  if (content.kind === 'route') return { kind: 'route', plan: content.body.plan };
  if (content.kind === 'track') return { kind: 'work', trackId: content.body.trackId };
  return null;
}
