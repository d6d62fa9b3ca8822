import { emailSchema, verificationCodeSchema } from '@hanjip/domain/schemas/authSchemas';
import { normalizeDigits } from '@hanjip/domain/money';
import { ApiError } from '../../http/ApiError.js';
import { findProfile, lockActiveProfile } from '../profile/profileQueries.js';
import {
  CODE_PURPOSES,
  redeemVerificationCode,
  sendVerificationCode,
} from '../verificationCodes/verificationCodeService.js';
import { deleteAccount } from './accountService.js';
import { planAccountDeletion } from './deletionPlan.js';

/*
 * The steps of /delete-account. Each takes the browser's `state` and a submitted form, and returns
 * the next state: `{ step, email?, retryToken?, profileId?, error? }`. Only a correct code leads to
 * the steps 'noAccount' and 'verified', so the earlier ones cannot reveal who has an account.
 */

export const INITIAL_STATE = { step: 'email' };
const EXPIRED_STATE = { step: 'email', error: { name: 'expired' } };

const purpose = CODE_PURPOSES.accountDeletion;

function hasErrorCode(error, code) {
  return error instanceof ApiError && error.code === code;
}

async function requestCode(context, state, { email: typedEmail, formId, language, ipAddress }) {
  const { success, data: email } = emailSchema.safeParse(typedEmail);
  if (!success) return { step: 'email', email: typedEmail, error: { name: 'invalidEmail' } };

  const nextState = { step: 'code', email, retryToken: formId };
  // A second submit of the same form would void the first one's code, and use up a request.
  if (!(await context.rateLimiters.codeForms.tryConsume(`${formId} ${email}`))) return nextState;
  try {
    await sendVerificationCode(context, { purpose, email, language, ipAddress });
    return nextState;
  } catch (error) {
    if (hasErrorCode(error, 'mail_unavailable')) {
      return { step: 'email', email, error: { name: 'mailUnavailable' } };
    }
    if (!hasErrorCode(error, 'rate_limited')) throw error;
    // An earlier code may still work, so the field for it is shown.
    const minuteCount = Math.ceil(error.details.retryAfterSeconds / 60);
    return { ...nextState, error: { name: 'rateLimited', minuteCount } };
  }
}

async function verifyCode(context, { email, retryToken }, form) {
  if (!retryToken) return EXPIRED_STATE;
  const invalidCodeState = { step: 'code', email, retryToken, error: { name: 'invalidCode' } };
  const { success, data: verificationCode } = verificationCodeSchema.safeParse(
    normalizeDigits(form.verificationCode),
  );
  if (!success) return invalidCodeState;

  const attempt = { purpose, email, verificationCode, retryToken, ipAddress: form.ipAddress };
  const nextState = await redeemVerificationCode(context, attempt, async (transaction) => {
    const profile = await findProfile(transaction, email);
    return { step: profile ? 'verified' : 'noAccount', email, retryToken, profileId: profile?.id };
  });
  return nextState ?? invalidCodeState;
}

/** Returns undefined if the account was deleted, or has left the verified address, since. */
async function findVerifiedProfile(pool, { email, profileId }) {
  const profile = await findProfile(pool, email);
  return profile?.id === profileId ? profile : undefined;
}

async function confirmDeletion(context, state, form) {
  // The form's profileId differs if another tab has verified another account since.
  if (state.step !== 'verified' || form.profileId !== state.profileId) return EXPIRED_STATE;
  const profile = await findVerifiedProfile(context.pool, state);
  try {
    if (profile && form.isAcknowledged) await deleteAccount(context, profile);
  } catch (error) {
    // The page of the returned state lists the blockers.
    if (!hasErrorCode(error, 'account_deletion_blocked')) throw error;
  }
  return state;
}

export const FORM_ACTIONS = {
  requestCode,
  verifyCode,
  confirmDeletion,
  cancel: () => INITIAL_STATE,
};

/** Returns what to show for `state`. After the verification that depends on the database alone. */
export async function loadDeletionView({ pool, clock }, state) {
  if (state.step !== 'verified') return state;
  const { email, profileId } = state;
  if (await findVerifiedProfile(pool, state)) {
    const plan = await planAccountDeletion(pool, { profileId, now: clock.now() });
    return { step: plan.blockers.length > 0 ? 'blocked' : 'confirm', email, profileId, plan };
  }
  return (await lockActiveProfile(pool, profileId)) ? EXPIRED_STATE : { step: 'deleted' };
}
