import type { PostCategory } from '@/domain/community/feedTab';

import type { SeedImageName } from './seedMedia';
import type { SeedUsers } from './testLogins';

type SeedUserName = keyof SeedUsers;

export interface SampleReactions {
  likedBy: SeedUserName[];
  /** Oldest first. */
  comments?: [SeedUserName, string][];
}

export interface SamplePost extends SampleReactions {
  key: string;
  author: SeedUserName;
  category: PostCategory;
  ageHours: number;
  title: string;
  body: string;
  media?: SeedImageName[] | 'video';
  /** One of the author's published tracks. */
  trackKey?: string;
}

export const SAMPLE_POSTS: SamplePost[] = [
  {
    key: 'convoy',
    author: 'theo',
    category: 'cars',
    ageHours: 3,
    title: 'Three cars, one coast road, nobody lost',
    body: 'We left Westgate Stadium at six and had the coast road to ourselves until Eastcliff.\n\nThe trick was putting the slowest car in front. Nobody had to chase, and we all arrived within a minute of each other.',
    media: ['convoy-dusk', 'coast-sunset', 'night-drive'],
    trackKey: 'coast-road',
    likedBy: ['mara', 'jonas', 'ines', 'kenji', 'lena', 'noor'],
    comments: [
      ['mara', 'That light on the way back. Same again next month?'],
      ['jonas', 'For the record, I was in front by choice.'],
      ['noor', 'Is there parking at the far end?'],
      ['theo', 'About twenty spaces, free after six.'],
    ],
  },
  {
    key: 'electric',
    author: 'ines',
    category: 'cars',
    ageHours: 27,
    title: 'A small electric car on the Summit hairpins',
    body: 'The climb took 6% of the battery and the way down gave half of it back. I barely touched the brakes.',
    media: 'video',
    likedBy: ['theo', 'kenji', 'lena'],
    comments: [['kenji', 'And you can hear the birds at the top.']],
  },
  {
    key: 'night-driving',
    author: 'lena',
    category: 'tips',
    ageHours: 5,
    title: 'Three things I do before driving at night',
    body: 'Clean the inside of the windscreen: most glare comes from there.\n\nDim the dashboard until you can only just read it.\n\nFill up first. Ring Road Fuel is the only station that stays open after ten.',
    media: ['night-drive'],
    likedBy: ['theo', 'mara', 'ines', 'noor'],
    comments: [['ines', 'The windscreen one made a huge difference, thank you.']],
  },
  {
    key: 'advert',
    author: 'noor',
    category: 'tips',
    ageHours: 30,
    title: 'Cheap tyres, all sizes, message me today',
    body: 'My cousin has a van full of nearly new tyres. Cash only, best prices in Port Alder!',
    likedBy: [],
  },
  {
    key: 'tyre-pressure',
    author: 'kenji',
    category: 'tips',
    ageHours: 76,
    title: 'Check your tyres while they’re cold',
    body: 'Ten minutes of driving adds about 0.2 bar, so a reading at the far end of the ring road flatters you. With four people and camping gear, use the “loaded” figure inside the door.',
    likedBy: ['jonas', 'lena'],
  },
  {
    key: 'quiet-climb',
    author: 'jonas',
    category: 'moto',
    ageHours: 2,
    title: 'The quiet way up to Summit Viewpoint',
    body: 'Leave before eight and you have every hairpin to yourself. Fill up first.\n\nThe third bend stays damp under the pines until midday, so take it upright.',
    media: ['pass-road', 'forest-ridges', 'autumn-hills', 'coast-morning'],
    trackKey: 'hill-climb',
    likedBy: ['theo', 'mara', 'kenji', 'lena', 'noor'],
    comments: [
      ['lena', 'Followed this on Sunday. You weren’t joking about the third bend.'],
      ['theo', 'Saving it for the next dry weekend.'],
    ],
  },
  {
    key: 'first-group-ride',
    author: 'lena',
    category: 'moto',
    ageHours: 29,
    title: 'My first group ride',
    body: 'I was worried about holding everyone up. Then Jonas set a regroup stop at the Old Mill, and I just rode my own pace.',
    media: ['autumn-hills'],
    likedBy: ['jonas', 'theo', 'ines'],
    comments: [['jonas', 'You rode beautifully. You’re leading next time.']],
  },
  {
    key: 'no-car-sunday',
    author: 'mara',
    category: 'travel',
    ageHours: 8,
    title: 'A Sunday in Port Alder without the car',
    body: 'Coffee at the Marina, an hour in the Maritime Museum, then the sea wall all the way to the lighthouse. Bring a jumper: the wind turns at four.',
    media: ['coast-morning', 'coast-sunset'],
    trackKey: 'slow-morning',
    likedBy: ['theo', 'ines', 'noor', 'kenji'],
    comments: [['noor', 'Just moved here, and this is exactly what I needed.']],
  },
  {
    key: 'dune-campsite',
    author: 'kenji',
    category: 'travel',
    ageHours: 52,
    title: 'Two nights at Dune Campsite',
    body: 'Ask for a pitch behind the last row of pines. It’s out of the wind, and two minutes from the best sunset on the coast.',
    media: ['coast-sunset', 'forest-ridges'],
    trackKey: 'dune-ride',
    likedBy: ['mara', 'lena'],
  },
  {
    key: 'berry-tart',
    author: 'ines',
    category: 'food',
    ageHours: 4,
    title: 'The berry tart that’s worth the detour',
    body: 'Anchor Bakery makes twelve a day and they’re gone by ten. Eat it on the harbour steps and watch out for the gulls.',
    media: ['berry-tart'],
    likedBy: ['theo', 'mara', 'jonas', 'lena', 'noor'],
    comments: [['lena', 'Got the last one at 9:40. No regrets.']],
  },
  {
    key: 'late-pizza',
    author: 'noor',
    category: 'food',
    ageHours: 49,
    title: 'Late pizza at The Tide Kitchen',
    body: 'The oven runs until midnight and they don’t mind helmets on the table. Order the margherita with extra basil.',
    media: ['pizza'],
    likedBy: ['jonas', 'kenji'],
  },
];

/** The reactions to each user's published track. */
export const SAMPLE_WORK_REACTIONS: (SampleReactions & { author: SeedUserName; trackKey: string })[] = [
  { author: 'theo', trackKey: 'coast-road', likedBy: ['mara', 'ines', 'kenji'] },
  { author: 'kenji', trackKey: 'dune-ride', likedBy: ['theo', 'lena'] },
  {
    author: 'jonas',
    trackKey: 'hill-climb',
    likedBy: ['theo', 'lena', 'kenji', 'noor'],
    comments: [['kenji', 'Harder on a bicycle. Still worth it.']],
  },
  {
    author: 'mara',
    trackKey: 'slow-morning',
    likedBy: ['theo', 'jonas', 'ines', 'kenji', 'lena', 'noor'],
    comments: [
      ['ines', 'Walked this with my parents. Flat all the way, and plenty of benches.'],
      ['theo', 'The audio is such a nice touch.'],
    ],
  },
];
