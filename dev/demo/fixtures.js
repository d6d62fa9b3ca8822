const STRESS_AMOUNT_MINOR = 3_000_000_000;
const STRESS_GUEST_COUNT = 28;

/**
 * The accounts and spaces of the demo. An account's key is the local part of its email address. In a
 * space, `members` maps an account key to its tenancy terms (null in a friend group), and `guests`
 * maps a key to a name.
 */
export const DEMO_FIXTURE = {
  accounts: {
    landlord: {
      displayName: 'Jiyoung Park',
      description: 'landlord of Mapo House, Sinchon Flat and Yeonnam House',
    },
    sita: { displayName: 'Sita', description: 'tenant of Mapo House, on the Busan trip' },
    minjun: {
      displayName: 'Minjun',
      description: 'tenant of Mapo House, organiser of the Busan trip',
    },
    ayesha: { displayName: 'Ayesha', description: 'tenant of Mapo House, on the Busan trip' },
    arjun: { displayName: 'Arjun', description: 'tenant of Sinchon Flat' },
    nusrat: { displayName: 'Nusrat', description: 'tenant of Sinchon Flat' },
    hana: { displayName: 'Hana', description: 'tenant of Sinchon Flat, on the Busan trip' },
    priya: { displayName: 'Priya', description: 'tenant of Yeonnam House, half paid' },
    wei: { displayName: 'Wei', description: 'tenant of Yeonnam House, in credit' },
    emma: { displayName: 'Emma', description: 'former tenant of Yeonnam House' },
    seojin: {
      displayName: 'Seojin Lee',
      description: 'landlord of Hapjeong Rooms, with tenants by name',
    },
    doyun: { displayName: 'Doyun Lee', description: 'second landlord of Hapjeong Rooms' },
    haeun: { displayName: 'Haeun', description: 'tenant of Hapjeong Rooms, awaiting a merge' },
    newcomer: { displayName: 'Daniel', description: 'no property or group yet' },
  },
  spaces: {
    mapo: {
      manager: 'landlord',
      fields: { kind: 'property', name: 'Mapo House', rentDay: 25 },
      members: {
        sita: { room: 'A', monthlyRentMinor: 450_000, depositAgreedMinor: 3_000_000 },
        minjun: { room: 'B', monthlyRentMinor: 500_000, depositAgreedMinor: 5_000_000 },
        ayesha: { room: 'C', monthlyRentMinor: 500_000, depositAgreedMinor: 3_000_000 },
      },
      guests: { rafi: 'Rafi' },
    },
    sinchon: {
      manager: 'landlord',
      fields: {
        kind: 'property',
        name: 'Sinchon Flat',
        rentDay: 5,
        icon: 'apartment',
        color: 'blue',
      },
      members: {
        arjun: { room: '201', monthlyRentMinor: 500_000, depositAgreedMinor: 5_000_000 },
        nusrat: { room: '202', monthlyRentMinor: 480_000, depositAgreedMinor: 3_000_000 },
        hana: { room: '301', monthlyRentMinor: 520_000, depositAgreedMinor: 5_000_000 },
      },
      guests: {},
    },
    yeonnam: {
      manager: 'landlord',
      fields: { kind: 'property', name: 'Yeonnam House', rentDay: 5, icon: 'bed', color: 'purple' },
      members: {
        priya: {
          room: '201',
          monthlyRentMinor: 450_000,
          maintenanceFeeMinor: 50_000,
          depositAgreedMinor: 5_000_000,
          depositHeldMinor: 5_000_000,
        },
        wei: {
          room: '202',
          monthlyRentMinor: 430_000,
          maintenanceFeeMinor: 50_000,
          depositAgreedMinor: 3_000_000,
          depositHeldMinor: 3_000_000,
        },
        emma: {
          room: '302',
          monthlyRentMinor: 460_000,
          depositAgreedMinor: 3_000_000,
          depositHeldMinor: 3_000_000,
        },
      },
      guests: {},
    },
    hapjeong: {
      manager: 'seojin',
      fields: { kind: 'property', name: 'Hapjeong Rooms', rentDay: 15 },
      members: {},
      guests: {},
    },
    busan: {
      manager: 'minjun',
      fields: { kind: 'friend_group', name: 'Busan trip', icon: 'beach' },
      members: { sita: null, ayesha: null, hana: null },
      guests: { tom: 'Tom' },
    },
    seoraksan: {
      manager: 'sita',
      fields: { kind: 'friend_group', name: 'Seoraksan hike', icon: 'mountain', color: 'orange' },
      members: { hana: null },
      guests: {},
    },
  },
};

const stressGuests = Array.from({ length: STRESS_GUEST_COUNT }, (_, index) => [
  `guest${index + 1}`,
  index === 0
    ? 'Mohammad Abdur Rahman Chowdhury Siddiqui Talukder Bhuiyan Jr'
    : `Housemate ${index + 1}`,
]);

/** A property with 60-character names, 30 members and ten-digit amounts, for checking layouts. */
export const STRESS_FIXTURE = {
  accounts: {
    stressLandlord: { displayName: 'Alexandria Wilhelmina Featherstonehaugh-Montgomery of Hannam' },
    stressTenant: { displayName: 'Venkata Naga Sai Lakshmi Narasimha Subrahmanyam Chintalapudi' },
  },
  spaces: {
    stress: {
      manager: 'stressLandlord',
      fields: {
        kind: 'property',
        name: 'Hannam Riverside International Graduate Residence, East Wing',
        rentDay: 31,
      },
      members: {
        stressTenant: {
          monthlyRentMinor: STRESS_AMOUNT_MINOR,
          depositAgreedMinor: STRESS_AMOUNT_MINOR,
        },
      },
      guests: Object.fromEntries(stressGuests),
    },
  },
};

export function getDemoEmail(accountKey) {
  return `${accountKey.toLowerCase()}@hanjip.test`;
}
