import type { TransitLeg } from '@/domain/routing/transitLeg';

/** Something to tell the user. An `instruction` is in the provider's words; the app words the others. */
export type Announcement =
  | { kind: 'instruction'; text: string }
  | { kind: 'walk' | 'board' | 'alightNext' | 'alight'; leg: TransitLeg }
  | { kind: 'offRoute' | 'rerouting' };
