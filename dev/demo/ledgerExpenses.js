// A row is [daysAgo, payer, title, amountMinor, category, options]. By default everyone shares equally.
// The options name members by key:
// - `equal`: the participants; `percent`, `custom`, `shares`, `days`: each participant's value
// - `items`: [title, amountMinor, members] rows, and `receiptLines`, the rest of a drawn receipt
// - `payers`: what each paid; `isRefund`, `note`, `original`: as in the request

const ROOM_SIZE_SPLIT = { percent: { sita: 25, minjun: 30, ayesha: 30, rafi: 15 } };

export const MAPO_EXPENSES = [
  [86, 'minjun', 'Rice cooker', 89_000, 'household'],
  [81, 'sita', 'E-mart groceries', 74_300, 'groceries'],
  [76, 'ayesha', 'Water bill', 38_400, 'utilities', ROOM_SIZE_SPLIT],
  [
    70,
    'rafi',
    'Halal butcher, Itaewon',
    56_000,
    'groceries',
    { equal: ['sita', 'ayesha', 'rafi'] },
  ],
  [65, 'sita', 'Bin bags and detergent', 23_900, 'household'],
  [57, 'ayesha', 'Costco run', 168_500, 'groceries'],
  [52, 'minjun', 'Building maintenance fee', 80_000, 'rent-other', ROOM_SIZE_SPLIT],
  [47, 'sita', 'Fried chicken night', 48_000, 'dining'],
  [41, 'minjun', 'Winter kimchi', 62_000, 'groceries'],
  [36, 'ayesha', 'Window insulation film', 27_500, 'household'],
  [27, 'sita', 'E-mart groceries', 91_200, 'groceries'],
  [22, 'minjun', 'Building maintenance fee', 80_000, 'rent-other', ROOM_SIZE_SPLIT],
  [
    17,
    'ayesha',
    'Birthday cake for Minjun',
    36_000,
    'other',
    { equal: ['sita', 'ayesha', 'rafi'] },
  ],
  [12, 'sita', 'Humidifier', 59_000, 'household'],
  [8, 'minjun', 'Water bill', 41_200, 'utilities', ROOM_SIZE_SPLIT],
  [
    6,
    'rafi',
    'Coupang order',
    45_000,
    'household',
    { custom: { sita: 12_000, ayesha: 8000, rafi: 25_000 } },
  ],
  [
    7,
    'ayesha',
    'Electric heater',
    120_000,
    'household',
    { payers: { ayesha: 80_000, sita: 40_000 } },
  ],
  [
    5,
    'sita',
    'City gas',
    86_500,
    'utilities',
    { days: { sita: 30, minjun: 30, ayesha: 18, rafi: 14 } },
  ],
  [4, 'ayesha', 'Heater refund', 10_000, 'household', { isRefund: true }],
  [
    4,
    'sita',
    'Hanaro Mart',
    50_000,
    'groceries',
    {
      items: [
        ['Beer', 12_000, ['minjun', 'rafi']],
        ['Shampoo', 8000, ['sita']],
      ],
      receiptLines: [
        { title: 'Eggs', amountMinor: 8500 },
        { title: 'Cooking oil', amountMinor: 9500 },
        { title: 'Tangerines', amountMinor: 12_000 },
      ],
      note: 'The tangerines are on the balcony.',
    },
  ],
  [3, 'minjun', 'Mangwon Market vegetables', 28_000, 'groceries'],
  [1, 'sita', 'Rice and lentils', 72_000, 'groceries'],
];

export const SINCHON_EXPENSES = [
  [66, 'hana', 'Drying rack', 32_000, 'household'],
  [44, 'arjun', 'Spices and atta', 47_500, 'groceries', { equal: ['arjun', 'nusrat'] }],
  [19, 'nusrat', 'Water bill', 29_700, 'utilities'],
  [7, 'hana', 'Homeplus groceries', 83_400, 'groceries'],
  [2, 'arjun', 'Toilet paper', 18_900, 'household'],
];

export const BUSAN_EXPENSES = [
  [16, 'minjun', 'KTX tickets', 598_000, 'transport'],
  [
    15,
    'hana',
    'Haeundae guesthouse',
    340_000,
    'lodging',
    {
      shares: { minjun: 1, sita: 1, ayesha: 1, hana: 1, tom: 2 },
      note: 'Tom had a room of his own.',
    },
  ],
  [15, 'sita', 'Jagalchi seafood dinner', 185_000, 'dining'],
  [14, 'ayesha', 'Sky Capsule', 70_000, 'leisure', { equal: ['sita', 'ayesha', 'hana'] }],
  [14, 'tom', 'Beach snacks', 31_500, 'groceries'],
  [
    13,
    'sita',
    'Sushi on Tsushima',
    117_120,
    'dining',
    { original: { currency: 'JPY', amountMinor: 12_800, rate: '9.15' } },
  ],
  [
    13,
    'hana',
    'Tsushima bike hire',
    41_400,
    'transport',
    {
      original: { currency: 'JPY', amountMinor: 4500 },
      custom: { hana: 1000, minjun: 1500, tom: 2000 },
    },
  ],
];

export const STRESS_EXPENSES = [
  [
    4,
    'stressTenant',
    'Replacement of the boiler, all radiators and the underfloor pipes',
    3_000_000_000,
    'household',
  ],
  [2, 'guest1', 'Groceries', 900_000_000, 'groceries'],
];
