import type {Mood} from '@domain/types';

export interface PurchaseHabit {
  merchant: string;
  categoryId: string;
  kindId: string;
  payWithId: string;
  centsRange: [number, number];
  hourRange: [number, number];
  /** The chance of this purchase on a day, unless `probabilityByMood` has that day's mood. */
  probability: number;
  probabilityByMood?: Partial<Record<Mood, number>>;
}

export const SAMPLE_SOURCES = [
  {id: 'sample-visa', name: 'Visa', type: 'card'},
  {id: 'sample-cash', name: 'Cash', type: 'cash'},
  {id: 'sample-bank', name: 'Joint account', type: 'bank'},
] as const;

export const PURCHASE_HABITS: PurchaseHabit[] = [
  {
    merchant: 'Corner Café',
    categoryId: 'coffee',
    kindId: 'treat',
    payWithId: 'sample-visa',
    centsRange: [460, 460],
    hourRange: [7, 9],
    probability: 0.55,
    probabilityByMood: {tired: 1},
  },
  {
    merchant: 'Metro',
    categoryId: 'transport',
    kindId: 'need',
    payWithId: 'sample-visa',
    centsRange: [290, 290],
    hourRange: [8, 17],
    probability: 0.5,
  },
  {
    merchant: 'Green Market',
    categoryId: 'groceries',
    kindId: 'need',
    payWithId: 'sample-bank',
    centsRange: [1400, 4800],
    hourRange: [10, 17],
    probability: 0.38,
  },
  {
    merchant: 'Soup Counter',
    categoryId: 'dining',
    kindId: 'need',
    payWithId: 'sample-cash',
    centsRange: [950, 950],
    hourRange: [12, 13],
    probability: 0.25,
  },
  {
    merchant: 'Noodle Bar',
    categoryId: 'dining',
    kindId: 'impulse',
    payWithId: 'sample-visa',
    centsRange: [2800, 4600],
    hourRange: [21, 22],
    probability: 0.02,
    probabilityByMood: {stressed: 0.95, tired: 0.25, sad: 0.4},
  },
  {
    merchant: 'Trattoria Sole',
    categoryId: 'dining',
    kindId: 'treat',
    payWithId: 'sample-visa',
    centsRange: [2800, 5200],
    hourRange: [19, 20],
    probability: 0.04,
    probabilityByMood: {celebrating: 0.85},
  },
  {
    merchant: 'Online shop',
    categoryId: 'shopping',
    kindId: 'impulse',
    payWithId: 'sample-visa',
    centsRange: [1500, 5500],
    hourRange: [20, 23],
    probability: 0.04,
    probabilityByMood: {bored: 0.5, stressed: 0.35, anxious: 0.3},
  },
  {
    merchant: 'Picture House',
    categoryId: 'entertainment',
    kindId: 'want',
    payWithId: 'sample-visa',
    centsRange: [1400, 1400],
    hourRange: [18, 20],
    probability: 0.06,
  },
  {
    merchant: 'Pharmacy',
    categoryId: 'health',
    kindId: 'need',
    payWithId: 'sample-cash',
    centsRange: [600, 2400],
    hourRange: [9, 17],
    probability: 0.05,
  },
  {
    merchant: 'Flower stall',
    categoryId: 'shopping',
    kindId: 'gift',
    payWithId: 'sample-cash',
    centsRange: [1200, 2200],
    hourRange: [10, 16],
    probability: 0.02,
    probabilityByMood: {celebrating: 0.3},
  },
];

/** The relative frequency of each mood. */
export const MOOD_WEIGHTS: Record<Mood, number> = {
  calm: 6,
  happy: 6,
  celebrating: 2,
  stressed: 5,
  sad: 1,
  anxious: 2,
  bored: 3,
  tired: 4,
};

export const JOURNAL_TEXTS: Record<Mood, string[]> = {
  calm: [
    'Walked home the long way and cooked properly for once. Felt like myself.',
    'Slow morning, a chapter of my book, nowhere to be.',
    'Tidied the flat with the radio on. A quiet, good day.',
  ],
  happy: [
    'Sun came out at lunch and we ate on the steps.',
    'Long call with an old friend. Laughed until it hurt.',
    'Finished the thing I had been putting off. Lighter already.',
  ],
  celebrating: [
    'The project shipped! Dinner out with the whole team.',
    'Birthday dinner. Worth every bite.',
  ],
  stressed: [
    'Deadline moved up again.',
    'Back-to-back meetings and no time to eat. Ordered in late.',
    'Inbox never emptied. Kept scrolling long after dinner.',
  ],
  sad: [
    'Missing home today. Made tea and went to bed early.',
    'A grey sort of day. Let it be one.',
  ],
  anxious: [
    'Waiting to hear back. Checked my phone all afternoon.',
    'Mind kept racing about next week. A walk helped a little.',
  ],
  bored: ['Rain all day. Browsed more than I meant to.', 'Nothing much happened, slowly.'],
  tired: [
    'Slept five hours. Got through the review, then watched nothing.',
    'Running on coffee. Early night tonight.',
  ],
};
