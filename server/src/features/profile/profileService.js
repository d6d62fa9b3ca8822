import { withTransaction } from '../../database/withTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { publishEvents } from '../../realtime/events.js';
import { listMemberSpaceIds } from '../members/memberQueries.js';
import { updateProfile, upsertProfile } from './profileQueries.js';

const DEFAULT_PUSH_ENABLED = { payments: true, bills: true, announcements: true, chat: true };

async function publishNameChange(transaction, previousProfile, savedProfile) {
  if (!previousProfile || previousProfile.displayName === savedProfile.displayName) return;
  const spaceIds = await listMemberSpaceIds(transaction, savedProfile.id);
  const events = spaceIds.map((spaceId) => ({ type: 'member.changed', spaceId }));
  await publishEvents(transaction, events);
}

/** Creates or updates the session's profile. An omitted push toggle keeps its value. */
export function saveProfile({ pool, clock }, { session, profile }, input) {
  return withTransaction(pool, async (transaction) => {
    const savedProfile = await upsertProfile(transaction, {
      ...input,
      email: session.email,
      pushEnabled: { ...DEFAULT_PUSH_ENABLED, ...profile?.pushEnabled, ...input.pushEnabled },
      now: clock.now(),
    });
    await publishNameChange(transaction, profile, savedProfile);
    return savedProfile;
  });
}

export function changeProfile({ pool }, { session, profile }, change) {
  return withTransaction(pool, async (transaction) => {
    const savedProfile = await updateProfile(transaction, { ...change, email: session.email });
    if (!savedProfile) throw new ApiError('profile_not_found');
    await publishNameChange(transaction, profile, savedProfile);
    return savedProfile;
  });
}
