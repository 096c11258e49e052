import { fetchRegionInfo, type RegionInfo } from '@/dev/region/regionClient';
import { SAMPLE_TRACKS } from '@/dev/tracks/sampleTracks';
import { getElementAt } from '@/domain/array';
import { getDirectChatId } from '@/domain/chats/chat';
import type { MessageContent } from '@/domain/chats/message';
import type { NamedCoordinate } from '@/domain/geo/coordinate';
import { createDirectPlan } from '@/domain/routing/routePlan';
import { createSharedPlan } from '@/domain/routing/viaPoints';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { TravelMode } from '@/domain/travelMode';
import { findRoutes } from '@/functions/src/routing/findRoutes';
import type { ServerContext } from '@/functions/src/serverContext';

import { getSeedAudio, getSeedImage, type SeedImageName } from './seedMedia';
import { getSeedTrackId } from './seedTracks';
import { SEED_USERS, type SeedUser, type SeedUsers } from './testLogins';

export interface Conversation {
  chatId: string;
  /** Absent for a direct chat. */
  group?: { name: string; mode: TravelMode; owner: SeedUser; members: SeedUser[] };
  lastMessageAgeMs: number;
  /** How many of the last messages Theo has not read. */
  unreadCount: number;
  messages: [sender: SeedUser, content: MessageContent][];
}

function createText(text: string): MessageContent {
  return { kind: 'text', body: { text } };
}

function createImage(name: SeedImageName): MessageContent {
  return { kind: 'image', body: { media: getSeedImage(name) } };
}

function createVoiceNote(durationS: number): MessageContent {
  return { kind: 'voice', body: { media: getSeedAudio(durationS) } };
}

function createLocationCard(place: NamedCoordinate): MessageContent {
  return { kind: 'location', body: { place, isGuide: false } };
}

/** Works are public, so every copy of the users shares those of SEED_USERS. */
function createTrackCard(owner: keyof SeedUsers): MessageContent {
  const works = SAMPLE_TRACKS.filter((sample) => sample.owner === owner && sample.isPublished);
  const { key, title } = getElementAt(works, 0);
  return { kind: 'track', body: { trackId: getSeedTrackId(SEED_USERS[owner].id, key), title } };
}

/** A region other than Port Alder supplies one of its own places instead. */
function findPlace({ places, start }: RegionInfo, name: string): NamedCoordinate {
  return places.find((place) => place.name === name) ?? places[name.length % places.length] ?? start;
}

async function createRouteCard(
  context: ServerContext,
  region: RegionInfo,
  placeName: string,
): Promise<MessageContent> {
  const plan = createDirectPlan(findPlace(region, placeName), 'moto');
  const { routes } = await findRoutes(context, {
    origin: region.start,
    headingDeg: null,
    plan,
    units: 'metric',
    includesAlternatives: false,
  });
  return { kind: 'route', body: { plan: createSharedPlan(plan, getElementAt(routes, 0)) } };
}

export async function createConversations(context: ServerContext, users: SeedUsers): Promise<Conversation[]> {
  const region = await fetchRegionInfo();
  const { theo, mara, jonas, ines, kenji, lena } = users;
  const lighthouse = findPlace(region, 'Alder Lighthouse');

  return [
    {
      chatId: `coast-weekend-${theo.id}`,
      group: { name: 'Coast weekend', mode: 'drive', owner: theo, members: [mara, jonas, ines, kenji] },
      lastMessageAgeMs: 2 * MINUTE_MS,
      unreadCount: 4,
      messages: [
        [theo, createText(`Meet at ${region.start.name}. We leave together, so full tanks please.`)],
        [mara, createLocationCard(lighthouse)],
        [mara, createText('First stop. The car park is small, so stay close.')],
        [kenji, createText('Bringing coffee for everyone')],
        [jonas, createText('Fuel stop, two minutes')],
      ],
    },
    {
      chatId: getDirectChatId(theo.id, ines.id),
      lastMessageAgeMs: 21 * MINUTE_MS,
      unreadCount: 1,
      messages: [
        [theo, createText('Do you need a lift, or are you taking your own car?')],
        [ines, createVoiceNote(12)],
      ],
    },
    {
      chatId: getDirectChatId(theo.id, mara.id),
      lastMessageAgeMs: 44 * MINUTE_MS,
      unreadCount: 0,
      messages: [
        [mara, createImage('coast-morning')],
        [mara, createText('View from the top. Worth it!')],
        [theo, createVoiceNote(8)],
        [theo, createText('Where shall I pick you up?')],
        [mara, createLocationCard(findPlace(region, 'Harbour Market'))],
      ],
    },
    {
      chatId: `sunday-riders-${theo.id}`,
      group: { name: 'Sunday riders', mode: 'moto', owner: jonas, members: [theo, lena] },
      lastMessageAgeMs: DAY_MS,
      unreadCount: 0,
      messages: [
        [lena, createImage('pass-road')],
        [jonas, createText('Those hairpins again, please')],
        [theo, await createRouteCard(context, region, 'Summit Viewpoint')],
        [theo, createText('Same roads next week?')],
      ],
    },
    {
      chatId: getDirectChatId(theo.id, kenji.id),
      lastMessageAgeMs: 2 * DAY_MS + HOUR_MS,
      unreadCount: 0,
      messages: [
        [kenji, createText('All four of us in one shot, for once')],
        [kenji, createImage('convoy-dusk')],
      ],
    },
    {
      chatId: getDirectChatId(theo.id, jonas.id),
      lastMessageAgeMs: 3 * DAY_MS,
      unreadCount: 0,
      messages: [
        [jonas, createText('I wrote up the ride. Follow it if you go without me.')],
        [jonas, createTrackCard('jonas')],
        [theo, createText('Not without you. Leaving in ten.')],
        [jonas, { kind: 'request', body: { topic: 'shareBack' } }],
      ],
    },
    {
      chatId: getDirectChatId(theo.id, lena.id),
      lastMessageAgeMs: 7 * DAY_MS,
      unreadCount: 0,
      messages: [
        [theo, createLocationCard(findPlace(region, 'Anchor Bakery'))],
        [lena, createText('That bakery was worth the detour. Thank you!')],
      ],
    },
  ];
}
