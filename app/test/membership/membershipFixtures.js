import { screen, userEvent } from '@testing-library/react-native';

import { buildList, buildMember, buildSpace, createSpaceRoutes } from '../support/builders';
import { renderApp } from '../support/renderApp';

export const INVITE_CODE = 'K7M4QX9P';
export const FUTURE_INSTANT = '2099-01-17T03:00:00.000Z';

export const landlord = buildMember({ name: 'Jiyoung', role: 'landlord', isManager: true });
export const tenant = buildMember({ name: 'Sita' });
export const guest = buildMember({ name: 'Rafi', role: 'guest' });

/** Opens a screen of a property as `ownMember`. `spaceFields` and `routes` replace the defaults. */
export async function openSpaceScreen(
  name,
  { ownMember = landlord, members = [landlord, tenant, guest], spaceFields, routes } = {},
) {
  const space = buildSpace({
    member: ownMember,
    ...(ownMember.isManager && { inviteCode: INVITE_CODE, inviteExpiresAt: FUTURE_INSTANT }),
    ...spaceFields,
  });
  const app = await renderApp({
    route: { name, params: { spaceId: space.id } },
    routes: {
      ...createSpaceRoutes({ space, members }),
      'GET /spaces/:spaceId/invites': buildList([]),
      'GET /spaces/:spaceId/tenancies': buildList([]),
      ...routes,
    },
  });
  return { ...app, space };
}

/** Presses the last button with this name, which is a sheet's if one is open. */
export async function pressButton(name) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export function listRequestBodies(api, route) {
  return api.getRequests(route).map(({ body }) => body);
}
