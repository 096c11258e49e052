import type { TransitLeg } from '@/domain/routing/transitLeg';

/** The content of a prompt. An `instruction` holds the provider's text; the app formats the other kinds. */
export type Announcement =
  | { kind: 'instruction'; text: string }
  | { kind: 'walk' | 'board' | 'alightNext' | 'alight'; leg: TransitLeg }
  | { kind: 'offRoute' | 'rerouting' };
