import { buildList, buildSpace, createSpaceRoutes } from '../support/builders';
import { guest, landlord, sita } from '../support/members';
import { renderApp } from '../support/renderApp';

export const INVITE_CODE = 'K7M4QX9P';
export const FUTURE_INSTANT = '2099-01-17T03:00:00.000Z';

/** Opens a screen of a property as `ownMember`. `spaceFields` and `routes` replace the defaults. */
export async function openSpaceScreen(
  name,
  { ownMember = landlord, members = [landlord, sita, guest], params, spaceFields, routes } = {},
) {
  const space = buildSpace({
    member: ownMember,
    ...(ownMember.isManager && { inviteCode: INVITE_CODE, inviteExpiresAt: FUTURE_INSTANT }),
    ...spaceFields,
  });
  const app = await renderApp({
    route: { name, params: { spaceId: space.id, ...params } },
    routes: {
      ...createSpaceRoutes({ space, members }),
      'GET /spaces/:spaceId/invites': buildList([]),
      'GET /spaces/:spaceId/tenancies': buildList([]),
      ...routes,
    },
  });
  return { ...app, space };
}
