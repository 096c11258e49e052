import type { SeedImageName } from '@/dev/seed/seedMedia';
import type { SeedUsers } from '@/dev/seed/testLogins';
import type { TravelMode } from '@/domain/travelMode';

export interface SampleStop {
  /** A place in the default region. */
  name: string;
  text?: string;
  images?: SeedImageName[];
  hasAudio?: boolean;
}

export interface SampleTrack {
  key: string;
  owner: keyof SeedUsers;
  title: string;
  source: 'recorded' | 'manual';
  mode: TravelMode;
  ageDays: number;
  intro?: string;
  cover?: SeedImageName;
  isPublished?: boolean;
  stops: SampleStop[];
}

export const SAMPLE_TRACKS: SampleTrack[] = [
  {
    key: 'coast-road',
    owner: 'theo',
    title: 'The coast road to Eastcliff',
    source: 'recorded',
    mode: 'drive',
    ageDays: 0.2,
    intro:
      'The long way across town, with the sea on your right almost all the way. Best an hour before sunset.',
    cover: 'coast-sunset',
    isPublished: true,
    stops: [
      { name: 'Westgate Stadium' },
      { name: 'Aquarium', text: 'Regroup here. The car park is free after six.', images: ['convoy-dusk'] },
      {
        name: 'Marina',
        text: 'Pizza by the slice on the quay.',
        images: ['pizza', 'night-drive'],
        hasAudio: true,
      },
      { name: 'Coast Road Fuel' },
    ],
  },
  {
    key: 'harbour-walk',
    owner: 'theo',
    title: 'Harbour walk',
    source: 'recorded',
    mode: 'walk',
    ageDays: 3,
    stops: [
      { name: 'Maritime Museum' },
      {
        name: 'Harbour Market',
        text: 'Get the berry tart before noon.',
        images: ['berry-tart', 'pizza'],
        hasAudio: true,
      },
      { name: 'Alder Lighthouse' },
    ],
  },
  {
    key: 'river-ride',
    owner: 'theo',
    title: 'Mill and river',
    source: 'recorded',
    mode: 'cycle',
    ageDays: 8,
    stops: [{ name: 'Aquarium' }, { name: 'Old Mill' }, { name: 'Town Hall' }],
  },
  {
    key: 'old-town',
    owner: 'theo',
    title: 'Old town evening',
    source: 'manual',
    mode: 'walk',
    ageDays: 33,
    stops: [{ name: 'Town Hall' }, { name: 'Café Élan' }, { name: 'Alder Castle' }, { name: 'Marina' }],
  },
  {
    key: 'slow-morning',
    owner: 'mara',
    title: 'A slow morning along the coast',
    source: 'recorded',
    mode: 'walk',
    ageDays: 2,
    intro: 'Flat all the way, with breakfast in the middle.',
    cover: 'coast-morning',
    isPublished: true,
    stops: [
      { name: 'Aquarium' },
      {
        name: 'Maritime Museum',
        text: 'Start early. The breakwater is empty and the water is at its clearest.',
        images: ['coast-sunset', 'forest-ridges'],
        hasAudio: true,
      },
      {
        name: 'Harbour Market',
        text: 'The second stall on the left sells out first.',
        images: ['berry-tart'],
      },
      { name: 'Alder Lighthouse' },
    ],
  },
  {
    key: 'hill-climb',
    owner: 'jonas',
    title: 'Hill climb',
    source: 'recorded',
    mode: 'moto',
    ageDays: 4,
    intro: 'Leave before eight and you have every hairpin to yourself.',
    cover: 'pass-road',
    isPublished: true,
    stops: [
      { name: 'Westgate Stadium' },
      { name: 'Ring Road Fuel', text: 'The last fuel before the top.' },
      { name: 'Central Station', text: 'The climb starts just after here.', images: ['autumn-hills'] },
      { name: 'Summit Viewpoint' },
    ],
  },
  {
    key: 'dune-ride',
    owner: 'kenji',
    title: 'From the dunes to the castle',
    source: 'recorded',
    mode: 'cycle',
    ageDays: 6,
    intro: 'Quiet streets, one short climb at the end.',
    isPublished: true,
    stops: [
      { name: 'Dune Campsite' },
      { name: 'Old Mill', text: 'A tap for bottles by the gate.' },
      { name: 'Alder Castle' },
    ],
  },
];
