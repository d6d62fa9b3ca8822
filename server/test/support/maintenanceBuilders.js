import { randomUUID } from 'node:crypto';
import { createProperty } from './builders.js';

/** Creates a property with a landlord, a reporting tenant and a second tenant. */
export async function createMaintenanceFixture(server) {
  const { space, path, landlord, tenants } = await createProperty(server, { tenantCount: 2 });
  const [reporter, otherTenant] = tenants;
  const listPath = `${path}/maintenance-requests`;

  function postRequest({ user = reporter, photos = [], ...overrides } = {}) {
    const fields = { id: randomUUID(), title: 'Leak', description: 'Under the sink', ...overrides };
    const upload = user.post(listPath).field(fields);
    for (const photo of photos) upload.attach('photos', photo, 'photo.jpg');
    return upload;
  }

  async function createRequest(options) {
    const { body } = await postRequest(options).expect(201);
    const requestPath = `${listPath}/${body.id}`;
    return {
      id: body.id,
      requestPath,
      postUpdate: (input, user = landlord) =>
        user.post(`${requestPath}/updates`, { id: randomUUID(), ...input }),
      getDetail: async () => (await landlord.get(requestPath)).body,
    };
  }

  return { space, listPath, landlord, reporter, otherTenant, postRequest, createRequest };
}

export async function listMaintenanceNotifications(user) {
  const { body } = await user.get('/notifications');
  return body.items
    .filter(({ type }) => type.startsWith('maintenance_'))
    .map(({ type, params }) => ({ type, params }));
}
