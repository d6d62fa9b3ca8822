import { buildInviteDeepLink, formatInviteCode } from '@hanjip/domain/inviteCodes';
import { translate } from '../../i18n/translate.js';
import { html } from '../../pages/html.js';

const ICON_PATHS = {
  property: 'M4 10.5 12 4l8 6.5V20H4ZM10 20v-6h4v6',
  group:
    'M9 5a3 3 0 1 0 0 6 3 3 0 0 0 0-6ZM3 19c0-6.5 12-6.5 12 0ZM16 5.2a3 3 0 0 1 0 5.6M18 14.5c2 .8 3 2.3 3 4.5h-2',
  clock: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18ZM12 7v5l3 2',
  alert: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18ZM12 7.5V13M12 16.5h.01',
  download: 'M12 4v11M7 10.5l5 5 5-5M5 20h14',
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

function renderIcon(iconName) {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[iconName]}" />
  </svg>`;
}

function renderStoreButtons({ appStoreUrl, playStoreUrl }) {
  const buttons = [
    { name: 'App Store', url: appStoreUrl },
    { name: 'Google Play', url: playStoreUrl },
  ]
    .filter(({ url }) => url)
    .map(
      ({ name, url }) => html`<a class="button" href="${url}">${renderIcon('download')}${name}</a>`,
    );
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
      <div class="tile">${renderIcon(isProperty ? 'property' : 'group')}</div>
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
  const content = html`
    <section class="card stack">
      <div class="tile warning">${renderIcon(iconName)}</div>
      <h1>${title}</h1>
      <p>${description}</p>
    </section>
  `;
  return { language, title, description, content };
}
