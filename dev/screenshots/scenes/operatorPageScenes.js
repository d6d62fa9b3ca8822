import { getDemoEmail } from '../../demo/fixtures.js';

async function openPage({ page, apiUrl }, path) {
  await page.goto(`${apiUrl}${path}`);
}

function scrollTo({ page }, selector) {
  return page
    .locator(selector)
    .last()
    .evaluate((element) => element.scrollIntoView());
}

/** Presses the button of the form that has `action`, and waits for the next page. */
async function submitForm({ page }, action) {
  const nextPage = page.waitForEvent('load');
  await page.locator(`form:has([value="${action}"]) button`).click();
  await nextPage;
}

async function requestCode(context, email) {
  await openPage(context, '/delete-account');
  await context.page.getByRole('textbox').fill(email);
  await submitForm(context, 'requestCode');
}

async function enterCode(context, verificationCode) {
  await context.page.getByRole('textbox').fill(verificationCode);
  await submitForm(context, 'verifyCode');
}

async function verifyEmail(context, email) {
  await requestCode(context, email);
  await enterCode(context, context.mailer.getVerificationCode(email));
}

/** Signs up an account of its own, so that no other scene loses one. */
async function deleteNewAccount(context) {
  const { page, apiUrl, mailer } = context;
  const email = getDemoEmail('leaving');
  await page.request.post(`${apiUrl}/api/auth/codes`, { data: { email } });
  const session = await page.request.post(`${apiUrl}/api/auth/sessions`, {
    data: { email, verificationCode: mailer.getVerificationCode(email) },
  });
  await page.request.put(`${apiUrl}/api/profile`, {
    headers: { Authorization: `Bearer ${(await session.json()).token}` },
    data: { displayName: 'Mira', language: 'en' },
  });
  await verifyEmail(context, email);
  await page.getByRole('checkbox').check();
  await submitForm(context, 'confirmDeletion');
}

const openPrivacy = (context) => openPage(context, '/privacy');
const openTerms = (context) => openPage(context, '/terms');
const openConfirmation = (context) => verifyEmail(context, getDemoEmail('priya'));

const STEPS_BY_SCENE_NAME = {
  privacy: [openPrivacy],
  'privacy-retention': [openPrivacy, (context) => scrollTo(context, '.rows')],
  'privacy-contact': [(context) => openPage(context, '/privacy#contact')],
  terms: [openTerms],
  'terms-rules': [openTerms, (context) => scrollTo(context, 'section:has(.rows)')],
  deletion: [(context) => openPage(context, '/delete-account')],
  'deletion-invalid-email': [(context) => requestCode(context, 'mira@hanjip')],
  'deletion-code': [(context) => requestCode(context, getDemoEmail('sita'))],
  'deletion-wrong-code': [
    (context) => requestCode(context, getDemoEmail('sita')),
    (context) => enterCode(context, '4829'),
  ],
  'deletion-no-account': [(context) => verifyEmail(context, getDemoEmail('nobody'))],
  'deletion-blocked': [(context) => verifyEmail(context, getDemoEmail('minjun'))],
  'deletion-confirm': [openConfirmation],
  'deletion-confirm-end': [openConfirmation, (context) => scrollTo(context, 'section:has(.rows)')],
  'deletion-done': [deleteNewAccount],
  'deletion-unavailable': [
    (context) => openPage(context, '/delete-account'),
    ({ page }) => page.locator('[name="formId"]').evaluate((input) => input.remove()),
    ({ page }) => page.getByRole('textbox').fill(getDemoEmail('sita')),
    (context) => submitForm(context, 'requestCode'),
  ],
};

/** The server's privacy, terms and deletion pages, which replace the app in the browser. */
export const operatorPageScenes = Object.entries(STEPS_BY_SCENE_NAME).map(([name, steps]) => ({
  name: `operator-page-${name}`,
  async show(context) {
    for (const step of steps) await step(context);
  },
}));
