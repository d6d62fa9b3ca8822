import { pressControl } from '../sceneSteps.js';

/** Creates a scene that opens a screen, then presses the buttons that `steps` name in order. */
function createScene(name, account, getRoute, ...steps) {
  return {
    name,
    account,
    async show(context) {
      await context.navigate(...getRoute(context.demo));
      for (const { key, text, role = 'button' } of steps) {
        await pressControl(context, role, text ?? (await context.translate(key)));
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

const openCreateProperty = () => ['CreateProperty'];
const openMapoMembers = openInSpace('Members', 'mapo');
const openMapoSettings = openInSpace('SpaceSettings', 'mapo');
const openPersonalJoin = openJoin(({ mapo }) => mapo.personalInvite);
const openGeneralJoin = openJoin(({ mapo }) => mapo.generalInvite);
const INVITE_CODE_STEP = { key: 'invites.showCode' };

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
  createScene('members-organiser', 'organiser', openInSpace('Members', 'yeonnam')),
  createScene('members-group', 'sita', openInSpace('Members', 'busan')),
  createScene('members-stress', 'stressLandlord', openInSpace('Members', 'stress')),
  createScene('members-actions', 'landlord', openMapoMembers, { text: 'Sita' }),
  createScene('members-add-guest', 'sita', openMapoMembers, { key: 'members.addGuest' }),
  createScene('members-leave-blocked', 'sita', openMapoMembers, { key: 'departure.leaveProperty' }),
  createScene('members-leave', 'newTenant', openInSpace('Members', 'yeonnam'), {
    key: 'departure.leaveProperty',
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
  createScene('space-settings-tenant', 'sita', openMapoSettings),
  createScene('space-settings-group', 'minjun', openInSpace('SpaceSettings', 'busan')),
  createScene('space-settings-edit', 'landlord', openInSpace('EditSpace', 'mapo')),
  createScene('space-settings-account', 'landlord', openInSpace('RentAccount', 'mapo')),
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
