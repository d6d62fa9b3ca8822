import { idSchema } from '@hanjip/domain/schemas/commonSchemas';
import { z } from 'zod';
import { authenticateToken } from '../features/auth/authService.js';
import { hashToken } from '../features/auth/credentials.js';
import { listProfileMembers } from '../features/members/memberQueries.js';
import { CLOSE_CODES } from './closeCodes.js';

const RATE_WINDOW_MS = 60_000;

const frameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: z.string() }),
  z.object({ type: z.literal('join'), spaceId: idSchema }),
]);

function parseFrame(data) {
  try {
    return frameSchema.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}

/** Serves the frames of one socket: authenticate first, then one join per space. */
export function handleConnection(context, hub, socket) {
  const connection = {
    socket,
    tokenHash: undefined,
    profileId: undefined,
    membersBySpaceId: new Map(),
    memberChangeCount: 0,
  };
  const authenticationTimer = setTimeout(
    () => socket.terminate(),
    context.limits.heartbeatIntervalMs,
  );
  const requestedSpaceIds = [];
  let rateWindow = { startTimeMs: 0, frameCount: 0 };
  // Frames are handled one at a time, so a join may directly follow its authenticate.
  let pendingWork = Promise.resolve();

  function sendFrame(frame) {
    socket.send(JSON.stringify(frame));
  }

  async function authenticateConnection(token) {
    // Registered before the lookup, so that a sign-out during it still closes the socket.
    hub.setTokenHash(connection, hashToken(token));
    const account = await authenticateToken(context, token);
    if (!account?.profile) {
      socket.close(CLOSE_CODES.unauthenticated);
      return;
    }
    if (hub.countConnections(account.profile.id) >= context.limits.socketsPerAccount) {
      socket.close(CLOSE_CODES.rateLimited, 'The account has too many open sockets');
      return;
    }
    clearTimeout(authenticationTimer);
    hub.setProfileId(connection, account.profile.id);
    sendFrame({ type: 'authenticated' });
  }

  async function loadMembers(spaceIds) {
    const { memberChangeCount } = connection;
    const members = await listProfileMembers(context.pool, connection.profileId, spaceIds);
    // A membership of the account that changed during the lookup may have made the result stale.
    return connection.memberChangeCount === memberChangeCount ? members : loadMembers(spaceIds);
  }

  async function joinRequestedSpaces() {
    const spaceIds = requestedSpaceIds.splice(0);
    const members = await loadMembers(spaceIds);
    if (socket.readyState !== socket.OPEN) return;
    for (const spaceId of spaceIds) {
      const member = members.find((candidate) => candidate.spaceId === spaceId);
      if (member) {
        hub.joinSpace(connection, spaceId, member);
        sendFrame({ type: 'joined', spaceId });
      } else {
        sendFrame({ type: 'error', code: 'space_not_found', spaceId });
      }
    }
  }

  /** The lookup waits behind the frames that have already arrived, so their joins share it. */
  function requestJoin(spaceId) {
    if (requestedSpaceIds.length === 0) enqueueWork(joinRequestedSpaces);
    requestedSpaceIds.push(spaceId);
  }

  async function handleFrame(frame) {
    if (socket.readyState !== socket.OPEN) return;
    const isAuthenticated = connection.profileId !== undefined;
    if (!frame || (isAuthenticated && frame.type === 'authenticate')) {
      socket.close(CLOSE_CODES.malformedFrame);
    } else if (frame.type === 'authenticate') {
      await authenticateConnection(frame.token);
    } else if (isAuthenticated) {
      requestJoin(frame.spaceId);
    } else {
      socket.close(CLOSE_CODES.unauthenticated);
    }
  }

  function enqueueWork(work) {
    pendingWork = pendingWork.then(work).catch((error) => {
      context.logger.error({ err: error }, 'Socket frame failed');
      socket.close(CLOSE_CODES.serverError);
    });
  }

  socket.on('message', (data) => {
    if (Date.now() - rateWindow.startTimeMs >= RATE_WINDOW_MS) {
      rateWindow = { startTimeMs: Date.now(), frameCount: 0 };
    }
    rateWindow.frameCount += 1;
    if (rateWindow.frameCount > context.limits.socketFramesPerMinute) {
      socket.close(CLOSE_CODES.rateLimited);
    } else {
      enqueueWork(() => handleFrame(parseFrame(data)));
    }
  });
  // ws closes the socket itself after a protocol error or an oversized frame.
  socket.on('error', (error) => context.logger.debug({ err: error }, 'Socket error'));
  socket.on('close', () => {
    clearTimeout(authenticationTimer);
    enqueueWork(() => hub.removeConnection(connection));
  });
}
