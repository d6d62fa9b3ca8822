import { CLOSE_CODES } from './closeCodes.js';

/** A map from a key to a set of connections, which keeps no empty set. */
function createConnectionIndex() {
  const connectionsByKey = new Map();
  return {
    get: (key) => connectionsByKey.get(key) ?? new Set(),
    add(key, connection) {
      connectionsByKey.set(key, (connectionsByKey.get(key) ?? new Set()).add(connection));
    },
    remove(key, connection) {
      const connections = connectionsByKey.get(key);
      connections?.delete(connection);
      if (connections?.size === 0) {
        connectionsByKey.delete(key);
      }
    },
  };
}

/** Only the author's sockets get `writeId`, so that no other account can spoof the author's writes. */
function sendEvent(connection, { event, origin }) {
  const writeId = origin?.profileId === connection.profileId ? origin.writeId : undefined;
  connection.socket.send(JSON.stringify({ ...event, writeId }));
}

/** Routes the messages of events.js to the connections of this instance. */
export function createHub() {
  const byTokenHash = createConnectionIndex();
  const byProfileId = createConnectionIndex();
  const bySpaceId = createConnectionIndex();

  function joinSpace(connection, spaceId, member) {
    connection.membersBySpaceId.set(spaceId, { id: member.id, isManager: member.isManager });
    bySpaceId.add(spaceId, connection);
  }

  function leaveSpace(connection, spaceId) {
    connection.membersBySpaceId.delete(spaceId);
    bySpaceId.remove(spaceId, connection);
  }

  function applyMemberChange(connection, spaceId, member) {
    connection.memberChangeCount += 1;
    if (!member) {
      leaveSpace(connection, spaceId);
    } else if (connection.membersBySpaceId.has(spaceId)) {
      joinSpace(connection, spaceId, member);
    }
  }

  function deliverToAccount({ event, origin, profileId, changedMember }) {
    for (const connection of byProfileId.get(profileId)) {
      if (changedMember !== undefined) {
        applyMemberChange(connection, event.spaceId, changedMember);
      }
      sendEvent(connection, { event, origin });
    }
  }

  function deliverToSpace({ event, origin, privateToMemberId }) {
    for (const connection of bySpaceId.get(event.spaceId)) {
      const member = connection.membersBySpaceId.get(event.spaceId);
      if (privateToMemberId === undefined || privateToMemberId === member.id || member.isManager) {
        sendEvent(connection, { event, origin });
      }
    }
  }

  return {
    joinSpace,

    countConnections: (profileId) => byProfileId.get(profileId).size,

    setTokenHash(connection, tokenHash) {
      connection.tokenHash = tokenHash;
      byTokenHash.add(tokenHash, connection);
    },

    setProfileId(connection, profileId) {
      connection.profileId = profileId;
      byProfileId.add(profileId, connection);
    },

    removeConnection(connection) {
      byTokenHash.remove(connection.tokenHash, connection);
      byProfileId.remove(connection.profileId, connection);
      for (const spaceId of connection.membersBySpaceId.keys()) {
        leaveSpace(connection, spaceId);
      }
    },

    dispatchMessage(message) {
      if (message.endedTokenHash) {
        for (const { socket } of byTokenHash.get(message.endedTokenHash)) {
          socket.close(CLOSE_CODES.unauthenticated);
        }
      } else if (message.profileId === undefined) {
        deliverToSpace(message);
      } else {
        deliverToAccount(message);
      }
    },
  };
}
