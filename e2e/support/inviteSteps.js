import { signUp } from '../../server/test/support/builders.js';
import { clickButton } from './clickButton.js';

const DISPLAYED_CODE = /^[A-Z2-9]{4}-[A-Z2-9]{4}$/;

export function readInviteCode(page) {
  return page.getByRole('dialog').getByText(DISPLAYED_CODE).textContent();
}

/** Opens the general invite from a new space's checklist, and returns its code. */
export async function readCodeFromChecklist(page) {
  await clickButton(page, /Invite or add people/);
  await clickButton(page, 'Invite code');
  return readInviteCode(page);
}

/** Opens Join as a new account and types `inviteCode`. */
export async function enterInviteCode({ server, openApp }, displayName, inviteCode) {
  const account = await signUp(server, { displayName });
  const { page } = await openApp({ account });
  await clickButton(page, /Join with code/);
  await page.getByLabel('Invite code', { exact: true }).fill(inviteCode.toLowerCase());
  return { account, page };
}
