import { buildSpace, createSpaceRoutes } from './builders';
import { landlord, sita } from './members';

/** Builds a property of a landlord and a tenant. `ownRole` selects which of them is signed in. */
export function buildProperty(ownRole) {
  const tenant = sita;
  const space = buildSpace({ member: { landlord, tenant }[ownRole], memberCount: 2 });
  return {
    space,
    landlord,
    tenant,
    routes: createSpaceRoutes({ space, members: [landlord, tenant] }),
  };
}
