import { createResource, getBody } from './apiClient.js';
import { createProperty } from './builders.js';

/** Creates a property with a `landlord` and two tenants, `author` and `reader`, and chat requests. */
export async function createChat(server) {
  const { space, path, landlord, tenants } = await createProperty(server, { tenantCount: 2 });
  const [author, reader] = tenants;
  const chatPath = `${path}/messages`;
  return {
    space,
    path,
    landlord,
    author,
    reader,
    sendMessage: (body, user = author) => createResource(user, chatPath, { body }),
    deleteMessage: (user, { id }) => user.delete(`${chatPath}/${id}`),
    reportMessage: (user, { id }, reason = 'spam') =>
      user.put(`${chatPath}/${id}/report`, { reason }),
    getReport: (user, { id }) => user.get(`${chatPath}/${id}/report`),
    blockAuthor: (user, { id }) => user.put(`${chatPath}/${id}/author-block`),
    getChanges: (user, { syncCursor } = {}) =>
      getBody(user.get(`${chatPath}/changes`).query({ cursor: syncCursor })),
    async listBodies(user, query = {}) {
      const { items } = await getBody(user.get(chatPath).query(query));
      return items.map(({ body }) => body);
    },
    /** Stores `messageCount` messages of the author as the space's first ones. */
    insertMessages: (messageCount) =>
      server.pool.query(
        `INSERT INTO chat_messages (id, space_id, author, sequence_number, body, created_at)
         SELECT gen_random_uuid(), $1, $2, number, 'Message ' || number, $4
         FROM generate_series(1, $3) AS number`,
        [space.id, author.memberId, messageCount, server.clock.now()],
      ),
  };
}
