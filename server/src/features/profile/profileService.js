import { withTransaction } from '../../database/withTransaction.js';
import { publishEvents } from '../../realtime/events.js';
import { listMemberSpaceIds } from '../members/memberQueries.js';
import { upsertProfile } from './profileQueries.js';

const DEFAULT_PUSH_ENABLED = { payments: true, bills: true, announcements: true };

/** Creates or updates the session's profile. An omitted `pushEnabled` keeps its value. */
export function saveProfile({ pool, clock }, { session, profile }, input) {
  return withTransaction(pool, async (transaction) => {
    const savedProfile = await upsertProfile(transaction, {
      ...input,
      email: session.email,
      pushEnabled: input.pushEnabled ?? profile?.pushEnabled ?? DEFAULT_PUSH_ENABLED,
      now: clock.now(),
    });
    if (profile && profile.displayName !== savedProfile.displayName) {
      const spaceIds = await listMemberSpaceIds(transaction, profile.id);
      const events = spaceIds.map((spaceId) => ({ type: 'member.changed', spaceId }));
      await publishEvents(transaction, events);
    }
    return savedProfile;
  });
}
