import { loadFixture } from './loadFixture.js';

const RENT_TERMS = { monthlyRentMinor: 380_000, depositAgreedMinor: 1_000_000 };

const ORGANISER_FIXTURE = {
  accounts: {
    organiser: { displayName: 'Priya' },
    housemate: { displayName: 'Bilal' },
    newTenant: { displayName: 'Yuna' },
  },
  spaces: {
    mangwon: {
      manager: 'organiser',
      fields: { kind: 'property', name: 'Mangwon Share House', rentDay: 28, isResident: true },
      members: { housemate: RENT_TERMS, newTenant: null },
      guests: {},
    },
    vacant: {
      manager: 'housemate',
      fields: { kind: 'property', name: 'Itaewon Studio', rentDay: 1 },
      members: {},
      guests: {},
    },
  },
};

/** For screenshots only: an organiser's house, a tenant without a rent, and a vacant property. */
export function seedOrganiser(demo) {
  if (!demo.includesStressData) return;

  demo.schedule({ monthsAgo: 0, day: 1 }, async ({ date }) => {
    await loadFixture({ ...demo, startDate: date }, ORGANISER_FIXTURE);
    const { accounts, spaces, members } = demo;
    const path = `/spaces/${spaces.mangwon.id}/members/${members.mangwon.organiser.id}/tenancy`;
    await accounts.organiser.api.put(path, { ...RENT_TERMS, startDate: date });
  });
}
