import { buildMember, buildSpace, createSpaceRoutes } from './builders';

/** Builds a property of a landlord and a tenant. `ownRole` selects which of them is signed in. */
export function buildProperty(ownRole) {
  const landlord = buildMember({ name: 'Jiyoung', role: 'landlord', isManager: true });
  const tenant = buildMember({ name: 'Sita' });
  const space = buildSpace({ member: { landlord, tenant }[ownRole], memberCount: 2 });
  return {
    space,
    landlord,
    tenant,
    routes: createSpaceRoutes({ space, members: [landlord, tenant] }),
  };
}
