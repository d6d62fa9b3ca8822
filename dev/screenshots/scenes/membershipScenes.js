import { addCalendarDays, getLocalDate } from '@hanjip/domain/dates';

import { fillField, pressButton, pressControl } from '../sceneSteps.js';

/** Creates a scene that opens a screen, then presses each step's control or types its `input`. */
function createScene(name, account, getRoute, ...steps) {
  return {
    name,
    account,
    async show(context) {
      await context.navigate(...getRoute(context.demo));
      for (const { key, text, role = 'button', input } of steps) {
        if (input) await fillField(context, key, input);
        else await pressControl(context, role, text ?? (await context.translate(key)));
      }
    },
  };
}

function openInSpace(routeName, spaceKey) {
  return ({ spaces }) => [routeName, { spaceId: spaces[spaceKey].id }];
}

function openJoin(getInvite) {
  return ({ spaces }) => ['Join', { inviteCode: getInvite(spaces).inviteCode }];
}

function openMerge(spaceKey, sourceKey, targetKey) {
  return ({ spaces, members }) => [
    'MergeMembers',
    {
      spaceId: spaces[spaceKey].id,
      sourceMemberId: members[spaceKey][sourceKey]?.id,
      targetMemberId: members[spaceKey][targetKey].id,
    },
  ];
}

/** Creates a scene that types two guests into New friend group, and optionally submits it. */
function createGuestsScene(name, { isSubmitted }) {
  return {
    name,
    account: 'housemate',
    async show(context) {
      await context.navigate('CreateGroup');
      await fillField(context, 'spaceForm.groupName', 'Jeju trip');
      for (const [index, guestName] of ['Tom', 'Yuna'].entries()) {
        const label = await context.translate('spaceForm.guestNumber', { number: index + 1 });
        await context.page.getByRole('textbox', { name: label }).fill(guestName);
      }
      if (isSubmitted) await pressButton(context, 'spaceForm.createGroup');
    },
  };
}

/** Replaces the JSON of the responses to `urlPattern` with `transform(json)`. */
function transformResponses(page, urlPattern, transform) {
  return page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transform(await response.json()) });
  });
}

/** Creates a scene in which two tenants and the guest of Mapo House are all called Kim. */
function createEqualNamesScene(name, getRoute, ...steps) {
  const renameMember = (member) =>
    ['Minjun', 'Ayesha', 'Rafi'].includes(member.name) ? { ...member, name: 'Kim' } : member;
  return {
    ...createScene(name, 'sita', getRoute, ...steps),
    prepare: ({ page }) =>
      transformResponses(page, '**/members', (list) => ({
        ...list,
        items: list.items.map(renameMember),
      })),
  };
}

/** Creates a scene of Join for the fields of `preview`, which no invite of the demo has. */
function createPreviewScene(name, preview) {
  return {
    name,
    account: 'newcomer',
    async show({ page, demo, navigate }) {
      await transformResponses(page, '**/invites/preview', (json) => ({ ...json, ...preview }));
      await navigate(...openGeneralJoin(demo));
    },
  };
}

const openHapjeongMembers = openInSpace('Members', 'hapjeong');
const openCreateProperty = () => ['CreateProperty'];
const openMapoMembers = openInSpace('Members', 'mapo');
const openMapoSettings = openInSpace('SpaceSettings', 'mapo');
const openPersonalJoin = openJoin(({ mapo }) => mapo.personalInvite);
const openGeneralJoin = openJoin(({ mapo }) => mapo.generalInvite);
const LANDLORD_ROLE_STEP = { key: 'roleChange.actions.landlord' };
const INVITE_CODE_STEP = { key: 'invites.showCode' };

/** Scenes share one database, so the last tenant's move-in date is stubbed. */
async function stubFutureTenant({ demo, stubRequests }) {
  const list = await demo.accounts.sita.api.get(`/spaces/${demo.spaces.mapo.id}/members`);
  const tenant = list.items.findLast(({ role, leftAt }) => role === 'tenant' && !leftAt);
  const moveInDate = addCalendarDays(getLocalDate(new Date()), 14);
  Object.assign(tenant, { moveInDate, isAwaitingMoveIn: true });
  await stubRequests('/members', list);
}

export const membershipScenes = [
  createScene('create-property', 'newcomer', openCreateProperty),
  createScene('create-property-error', 'newcomer', openCreateProperty, {
    key: 'spaceForm.createProperty',
  }),
  createScene('create-property-currency', 'newcomer', openCreateProperty, {
    key: 'spaceForm.currency',
  }),
  createScene('create-property-time-zone', 'newcomer', openCreateProperty, {
    key: 'spaceForm.timeZone',
  }),
  createScene('create-group', 'newcomer', () => ['CreateGroup']),

  createGuestsScene('create-group-guests', { isSubmitted: false }),
  createGuestsScene('setup-group', { isSubmitted: true }),
  createScene(
    'setup-property',
    'housemate',
    openCreateProperty,
    { key: 'spaceForm.propertyName', input: 'Seongsu Loft' },
    { key: 'spaceForm.createProperty' },
  ),

  createPreviewScene('join-landlord', {
    name: 'Daniel',
    role: 'landlord',
    passesManagement: true,
    managers: [{ name: 'Priya', role: 'tenant' }],
  }),
  createPreviewScene('join-needs-confirmation', {
    spaceKind: 'friend_group',
    role: 'member',
    managers: [{ name: 'Minjun', role: 'member' }],
    guest: { name: 'Tom', netMinor: null },
    needsConfirmation: true,
  }),
  createScene(
    'join-tenant-by-name',
    'newcomer',
    openJoin(({ hapjeong }) => hapjeong.tenantInvite),
  ),
  createScene('join-empty', 'newcomer', () => ['Join']),
  createScene('join-personal', 'newcomer', openPersonalJoin),
  createScene('join-general', 'newcomer', openGeneralJoin),
  createScene(
    'join-guest',
    'newcomer',
    openJoin(({ busan }) => busan.guestInvite),
  ),
  createScene('join-unknown', 'newcomer', () => ['Join', { inviteCode: 'K7M4QX90' }]),
  createScene(
    'join-expired',
    'newcomer',
    openJoin(({ sinchon }) => sinchon),
  ),
  createScene('join-already-member', 'sita', openGeneralJoin),
  {
    name: 'join-loading',
    account: 'newcomer',
    async show({ demo, navigate, holdRequests }) {
      await holdRequests('/invites/preview');
      await navigate(...openGeneralJoin(demo));
    },
  },

  createScene('members-landlord', 'landlord', openMapoMembers),
  createScene('members-tenant', 'sita', openMapoMembers),
  createScene('members-organiser', 'organiser', openInSpace('Members', 'mangwon')),
  { ...createScene('members-moving-in', 'sita', openMapoMembers), prepare: stubFutureTenant },
  {
    ...createScene('expense-moving-in', 'sita', openInSpace('AddExpense', 'mapo')),
    prepare: stubFutureTenant,
  },
  createScene('members-group', 'sita', openInSpace('Members', 'busan')),
  createScene('members-stress', 'stressLandlord', openInSpace('Members', 'stress')),
  createScene('members-actions', 'landlord', openMapoMembers, { text: 'Sita' }),
  createScene('members-add-guest', 'sita', openMapoMembers, { key: 'members.addGuest' }),
  createScene('members-leave-blocked', 'sita', openMapoMembers, { key: 'departure.leaveProperty' }),
  createScene('members-leave', 'newTenant', openInSpace('Members', 'mangwon'), {
    key: 'departure.leaveProperty',
  }),
  createScene('members-by-name', 'seojin', openHapjeongMembers),
  createScene('members-by-name-actions', 'seojin', openHapjeongMembers, { text: 'Kim Haeun' }),
  createScene(
    'members-rename',
    'landlord',
    openMapoMembers,
    { text: 'Rafi' },
    { key: 'members.rename' },
  ),
  createScene(
    'members-duplicate-name',
    'landlord',
    openMapoMembers,
    { key: 'members.addGuest' },
    { key: 'members.guestName', input: 'Sita' },
    { key: 'common.add' },
  ),
  createScene(
    'members-remove-landlord',
    'seojin',
    openHapjeongMembers,
    { text: 'Doyun Lee' },
    { key: 'common.remove' },
  ),
  createScene(
    'members-role',
    'organiser',
    openInSpace('Members', 'mangwon'),
    { text: 'Yuna' },
    LANDLORD_ROLE_STEP,
  ),
  createScene(
    'members-role-blocked',
    'landlord',
    openMapoMembers,
    { text: 'Sita' },
    LANDLORD_ROLE_STEP,
    LANDLORD_ROLE_STEP,
  ),

  createEqualNamesScene('equal-names-members', openMapoMembers),
  createEqualNamesScene('equal-names-split', openInSpace('AddExpense', 'mapo')),
  createEqualNamesScene('equal-names-simplify', openInSpace('Space', 'mapo'), {
    key: 'simplify.title',
  }),

  createScene('merge-choose', 'seojin', openMerge('hapjeong', undefined, 'haeun')),
  createScene('merge-tenant', 'seojin', openMerge('hapjeong', 'kimByName', 'haeun')),
  createScene('merge-guest', 'minjun', openMerge('busan', 'tom', 'hana')),
  createScene('merge-confirm', 'minjun', openMerge('busan', 'tom', 'hana'), {
    key: 'merge.submit',
  }),
  createScene('merge-unavailable', 'landlord', openMerge('sinchon', undefined, 'hana')),

  createScene('invite-landlord-form', 'organiser', openInSpace('SpaceSettings', 'mangwon'), {
    key: 'invites.landlord',
  }),
  createScene('invite-code', 'landlord', openMapoMembers, INVITE_CODE_STEP),
  createScene('invite-expired', 'landlord', openInSpace('Members', 'sinchon'), INVITE_CODE_STEP),
  createScene('invite-regenerate', 'landlord', openMapoMembers, INVITE_CODE_STEP, {
    key: 'invites.regenerate',
  }),
  createScene('invite-personal-form', 'landlord', openInSpace('PersonalInvite', 'mapo')),
  createScene('invite-personal', 'landlord', ({ spaces: { mapo } }) => [
    'Members',
    { spaceId: mapo.id, inviteId: mapo.personalInvite.id },
  ]),

  createScene('space-settings-landlord', 'landlord', openMapoSettings),
  createScene('space-settings-landlords', 'seojin', openInSpace('SpaceSettings', 'hapjeong')),
  {
    name: 'space-settings-confirm-account',
    account: 'landlord',
    async show({ page, demo, navigate }) {
      await transformResponses(page, `**/api/spaces/${demo.spaces.mapo.id}`, (space) => ({
        ...space,
        needsRentAccountConfirmation: true,
      }));
      await navigate(...openMapoSettings(demo));
    },
  },
  createScene('space-settings-tenant', 'sita', openMapoSettings),
  createScene('space-settings-group', 'minjun', openInSpace('SpaceSettings', 'busan')),
  createScene('space-settings-edit', 'landlord', openInSpace('EditSpace', 'mapo')),
  createScene('space-settings-account', 'landlord', openInSpace('RentBankDetails', 'mapo')),
  createScene('space-settings-successors', 'landlord', openMapoSettings, {
    key: 'spaceSettings.transfer',
  }),
  createScene(
    'space-settings-transfer',
    'landlord',
    openMapoSettings,
    { key: 'spaceSettings.transfer' },
    { text: 'Sita', role: 'radio' },
  ),
  createScene('space-settings-delete', 'housemate', openInSpace('SpaceSettings', 'vacant'), {
    key: 'spaceSettings.deleteProperty',
  }),
];
