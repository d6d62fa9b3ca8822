import { withTransaction } from '../../database/withTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { publishEvents } from '../../realtime/events.js';
import { listMemberSpaceIds } from '../members/memberQueries.js';
import { lockEmail } from '../verificationCodes/verificationCodeQueries.js';
import { updateProfile, upsertProfile } from './profileQueries.js';

const DEFAULT_PUSH_ENABLED = { payments: true, bills: true, announcements: true, chat: true };

async function publishNameChange(transaction, previousProfile, savedProfile) {
  if (previousProfile.displayName === savedProfile.displayName) return;
  const spaceIds = await listMemberSpaceIds(transaction, savedProfile.id);
  const events = spaceIds.map((spaceId) => ({ type: 'member.changed', spaceId }));
  await publishEvents(transaction, events);
}

function createProfile({ pool, clock }, email, input) {
  return withTransaction(pool, async (transaction) => {
    await lockEmail(transaction, email);
    return upsertProfile(transaction, {
      ...input,
      email,
      pushEnabled: { ...DEFAULT_PUSH_ENABLED, ...input.pushEnabled },
      now: clock.now(),
    });
  });
}

/** Finds the profile by its id, because its email can change while the request is in progress. */
export function changeProfile({ pool }, { profile }, change) {
  return withTransaction(pool, async (transaction) => {
    const savedProfile =
      profile && (await updateProfile(transaction, { ...change, profileId: profile.id }));
    if (!savedProfile) throw new ApiError('profile_not_found');
    await publishNameChange(transaction, profile, savedProfile);
    return savedProfile;
  });
}

/** Creates or updates the session's profile. An omitted push toggle keeps its value. */
export function saveProfile(context, { session, profile }, input) {
  if (!profile) return createProfile(context, session.email, input);
  const pushEnabled = { ...DEFAULT_PUSH_ENABLED, ...profile.pushEnabled, ...input.pushEnabled };
  return changeProfile(context, { profile }, { ...input, pushEnabled });
}
