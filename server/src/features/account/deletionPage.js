import { randomUUID } from 'node:crypto';
import { createFormatters } from '@hanjip/domain/formatting';
import { MAX_EMAIL_LENGTH } from '@hanjip/domain/schemas/authSchemas';
import { translate } from '../../i18n/translate.js';
import { html } from '../../pages/html.js';
import { renderNotice, renderOperatorFooter } from '../../pages/parts.js';
import { renderBlockers, renderEffects } from './deletionPlanSections.js';

export const DELETION_PAGE_PATH = '/delete-account';

/** A form without an `action` attribute posts to the page's own address, with its language. */
function renderForm({ action, label, variant }, fields) {
  return html`<form method="post">
    <input type="hidden" name="action" value="${action}" />
    <input type="hidden" name="formId" value="${randomUUID()}" />
    ${fields}
    <button class="button ${variant}">${label}</button>
  </form>`;
}

function renderField({ t }, { label, error, attributes }) {
  return html`<label for="field">${label}</label>
    <input
      id="field"
      dir="ltr"
      required
      ${attributes}
      ${error && html`aria-invalid="true" aria-describedby="error"`}
    />
    ${error && html`<p id="error" class="error" role="alert">${t(`errors.${error.name}`, error)}</p>`}`;
}

function renderEmailAddress(email) {
  return html`<p class="address"><bdi>${email}</bdi></p>`;
}

function renderEmailStep(texts, { email, error }) {
  const { t } = texts;
  const field = renderField(texts, {
    label: t('email'),
    error,
    attributes: html`name="email" type="email" autocomplete="email" maxlength="${MAX_EMAIL_LENGTH}"
    value="${email}"`,
  });
  const form = renderForm(
    { action: 'requestCode', label: t('sendCode'), variant: 'primary' },
    field,
  );
  return [
    renderNotice({ iconName: 'trash', tone: 'danger', ...t('start') }, form),
    renderEffects(texts),
  ];
}

function renderCodeStep(texts, { email, error }) {
  const { t } = texts;
  const field = renderField(texts, {
    label: t('code'),
    error,
    attributes: html`name="verificationCode" class="code" inputmode="numeric"
    autocomplete="one-time-code"`,
  });
  return renderNotice({ iconName: 'mail', ...t('verify') }, [
    renderEmailAddress(email),
    renderForm({ action: 'verifyCode', label: t('continue'), variant: 'primary' }, field),
    renderForm(
      { action: 'requestCode', label: t('resend'), variant: 'text' },
      html`<input type="hidden" name="email" value="${email}" />`,
    ),
    renderForm({ action: 'cancel', label: t('otherEmail'), variant: 'text' }),
  ]);
}

function renderNoAccountStep({ t }, { email }) {
  return renderNotice({ iconName: 'mail', ...t('noAccount') }, [
    renderEmailAddress(email),
    renderForm({ action: 'cancel', label: t('otherEmail'), variant: 'primary' }),
  ]);
}

function renderBlockedStep(texts, { email, plan }) {
  const { t, language } = texts;
  return [
    renderNotice({ iconName: 'lock', tone: 'warning', ...t('blocked') }, renderEmailAddress(email)),
    renderBlockers(texts, plan.blockers),
    html`<div class="section">
      <a class="button primary" href="?lang=${language}">${t('checkAgain')}</a>
      ${renderForm({ action: 'cancel', label: t('keep'), variant: 'text' })}
    </div>`,
  ];
}

function renderConfirmStep(texts, { email, profileId, plan }) {
  const { t } = texts;
  const fields = html`<input type="hidden" name="profileId" value="${profileId}" />
    <label class="checkbox">
      <input type="checkbox" name="isAcknowledged" value="true" required />
      ${t('acknowledge')}
    </label>`;
  return [
    renderNotice({ iconName: 'trash', tone: 'danger', ...t('confirm') }, renderEmailAddress(email)),
    renderEffects(texts, plan),
    html`<div class="card stack">
      ${renderForm({ action: 'confirmDeletion', label: t('submit'), variant: 'danger' }, fields)}
      ${renderForm({ action: 'cancel', label: t('keep'), variant: 'text' })}
    </div>`,
  ];
}

function renderDeletedStep({ t }) {
  return renderNotice(
    { iconName: 'check', ...t('deleted') },
    renderForm({ action: 'cancel', label: t('otherEmail'), variant: 'text' }),
  );
}

const RENDERERS_BY_STEP = {
  email: renderEmailStep,
  code: renderCodeStep,
  noAccount: renderNoAccountStep,
  blocked: renderBlockedStep,
  confirm: renderConfirmStep,
  deleted: renderDeletedStep,
};

/** Returns the page, for sendPage, of a `view` from loadDeletionView. */
export function buildDeletionPage(view, { language, operator }) {
  // A key with a `title` and a `text` below it yields both as an object.
  const t = (key, values) =>
    translate(language, `deletionPage.${key}`, { ...values, returnObjects: true });
  const texts = { t, language, formatMoney: createFormatters(language).formatMoney };
  const content = [
    RENDERERS_BY_STEP[view.step](texts, view),
    renderOperatorFooter({ language, operator, currentPath: DELETION_PAGE_PATH }),
  ];
  return { language, title: t('start.title'), description: t('start.text'), content };
}
