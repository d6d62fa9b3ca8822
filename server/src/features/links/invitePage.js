import { buildInviteDeepLink, formatInviteCode } from '@hanjip/domain/inviteCodes';
import { translate } from '../../i18n/translate.js';
import { html } from '../../pages/html.js';
import { renderNotice, renderTile } from '../../pages/parts.js';

// Filled shapes from Material Design Icons.
const STORE_MARK_PATHS = {
  appStore:
    'M18.7 19.5Q17.9 20.7 17.4 21.2Q16.5 21.9 15.7 22Q15 22 14.1 21.6Q13.1 21.2 12.4 21.2Q11.8 21.2 11.3 21.3Q11.1 21.4 10.5 21.6Q9.7 22 9.1 22Q8.2 22 7.4 21.2Q6.8 20.7 6 19.5Q5.1 18.1 4.5 16.5Q3.8 14.6 3.8 12.8Q3.9 10.8 4.7 9.4Q5.3 8.2 6.4 7.6Q7.5 6.9 8.8 6.9Q9.6 6.9 10.9 7.4Q11.8 7.7 12.1 7.7Q12.4 7.7 13.3 7.4Q14.1 7.1 14.5 7Q15.3 6.8 15.9 6.8Q16.8 6.9 17.5 7.2Q18.8 7.7 19.5 8.8Q18.9 9.2 18.4 9.8Q17.4 11.1 17.4 12.6Q17.4 14 18.1 15Q18.6 15.8 19.4 16.3Q19.8 16.6 20.1 16.7L20.1 16.7Q19.5 18.2 18.7 19.5ZM13 3.5Q13.5 2.9 14.4 2.4Q15.2 2 15.9 2Q16 2.9 15.8 3.7Q15.5 4.5 14.9 5.2Q14.3 5.9 13.5 6.3Q12.8 6.7 12 6.6Q11.9 5.8 12.2 4.9Q12.5 4.1 13 3.5Z',
  googlePlay:
    'M3 20.5V3.5Q3 3 3.2 2.7Q3.5 2.3 3.8 2.2L13.7 12L3.8 21.8Q3.5 21.7 3.2 21.3Q3 21 3 20.5ZM16.8 15.1 6 21.3 14.5 12.8ZM20.2 10.8Q20.8 11.3 20.8 12Q20.8 12.7 20.2 13.2L17.9 14.5L15.4 12L17.9 9.5ZM6 2.7 16.8 8.9 14.5 11.2Z',
};

const NOT_FOUND_PROBLEM = {
  iconName: 'alert',
  titleKey: 'invitePage.notFoundTitle',
  messageKey: 'invitePage.notFoundMessage',
};

const PROBLEMS_BY_ERROR_CODE = {
  invite_not_found: NOT_FOUND_PROBLEM,
  malformed_request: NOT_FOUND_PROBLEM,
  invite_expired: {
    iconName: 'clock',
    titleKey: 'invitePage.expiredTitle',
    messageKey: 'invitePage.expiredMessage',
  },
  rate_limited: {
    iconName: 'clock',
    titleKey: 'invitePage.rateLimitedTitle',
    messageKey: 'invitePage.rateLimitedMessage',
  },
};

const SERVER_PROBLEM = {
  iconName: 'alert',
  titleKey: 'invitePage.unavailableTitle',
  messageKey: 'invitePage.unavailableMessage',
};

function renderStoreButton({ name, url, markPath }) {
  return html`<a class="button" href="${url}">
    <svg class="store-mark" viewBox="0 0 24 24" aria-hidden="true"><path d="${markPath}" /></svg>
    ${name}
  </a>`;
}

function renderStoreButtons({ appStoreUrl, playStoreUrl }) {
  const buttons = [
    { name: 'App Store', url: appStoreUrl, markPath: STORE_MARK_PATHS.appStore },
    { name: 'Google Play', url: playStoreUrl, markPath: STORE_MARK_PATHS.googlePlay },
  ]
    .filter(({ url }) => url)
    .map(renderStoreButton);
  return buttons.length > 0 && html`<div class="buttons">${buttons}</div>`;
}

/** Returns the page of a valid invite, for sendPage. */
export function buildInvitePage({ language, inviteCode, spaceName, spaceKind, appLinks }) {
  const isProperty = spaceKind === 'property';
  const tagline = translate(
    language,
    isProperty ? 'invitePage.tagline' : 'invitePage.groupTagline',
  );
  const content = html`
    <section class="card stack">
      ${renderTile(isProperty ? 'property' : 'group')}
      <h1>
        <span class="overline">${translate(language, 'invitePage.invitedTo')}</span>
        <bdi>${spaceName}</bdi>
      </h1>
      <p>${tagline}</p>
      <a class="button primary" href="${buildInviteDeepLink(inviteCode)}">
        ${translate(language, 'invitePage.open')}
      </a>
    </section>
    <section class="stack">
      <h2>${translate(language, 'invitePage.noApp')}</h2>
      ${renderStoreButtons(appLinks)}
      <p>${translate(language, 'invitePage.enterCode')}</p>
      <p class="code" dir="ltr" translate="no">${formatInviteCode(inviteCode)}</p>
    </section>
  `;
  const title = translate(language, 'invitePage.title', { spaceName });
  return { language, title, description: tagline, content };
}

/** Returns the page that says what to do after the ApiError `errorCode`. It names no space. */
export function buildInviteErrorPage({ language, errorCode }) {
  const { iconName, titleKey, messageKey } = PROBLEMS_BY_ERROR_CODE[errorCode] ?? SERVER_PROBLEM;
  const title = translate(language, titleKey);
  const description = translate(language, messageKey);
  const content = renderNotice({ iconName, tone: 'warning', title, text: description });
  return { language, title, description, content };
}
