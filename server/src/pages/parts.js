import { translate } from '../i18n/translate.js';
import { html } from './html.js';

const CIRCLE_PATH = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18Z';

const ICON_PATHS = {
  alert: `${CIRCLE_PATH}M12 7.5V13M12 16.5h.01`,
  check: `${CIRCLE_PATH}M8 12.5l3 3 5-6`,
  clock: `${CIRCLE_PATH}M12 7v5l3 2`,
  group:
    'M9 5a3 3 0 1 0 0 6 3 3 0 0 0 0-6ZM3 19c0-6.5 12-6.5 12 0ZM16 5.2a3 3 0 0 1 0 5.6M18 14.5c2 .8 3 2.3 3 4.5h-2',
  lock: 'M5 11h14v9H5ZM8 11V8a4 4 0 0 1 8 0v3M12 15v1',
  mail: 'M3 6h18v12H3ZM3 7l9 6 9-6',
  property: 'M4 10.5 12 4l8 6.5V20H4ZM10 20v-6h4v6',
  trash: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5',
};

const PAGE_LINKS = [
  { path: '/privacy', labelKey: 'privacyPage.title' },
  { path: '/terms', labelKey: 'termsPage.title' },
  { path: '/delete-account', labelKey: 'deletionPage.link' },
];

/** @param tone 'warning', 'danger', or undefined for the brand's colour. */
export function renderTile(iconName, tone) {
  return html`<div class="tile ${tone}">
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d="${ICON_PATHS[iconName]}" />
    </svg>
  </div>`;
}

/** Returns the card that opens a page. `children` follow its text. */
export function renderNotice({ iconName, tone, title, text }, children) {
  return html`<section class="card stack">
    ${renderTile(iconName, tone)}
    <h1>${title}</h1>
    <p>${text}</p>
    ${children}
  </section>`;
}

/** Returns a card of `{ caption?, title, text, warnings? }` rows. */
export function renderRows(rows) {
  const renderRow = ({ caption, title, text, warnings = [] }) =>
    html`<div>
      <dt>${caption && html`<span class="caption"><bdi>${caption}</bdi></span>`} ${title}</dt>
      <dd>${text}</dd>
      ${warnings.map((warning) => html`<dd class="warning">${warning}</dd>`)}
    </div>`;
  return html`<dl class="rows">${rows.map(renderRow)}</dl>`;
}

/** Returns the operator's contact, and links to the operator's pages other than `currentPath`. */
export function renderOperatorFooter({ language, operator, currentPath }) {
  const links = PAGE_LINKS.filter(({ path }) => path !== currentPath).map(
    ({ path, labelKey }) =>
      html`<a class="button" href="${path}?lang=${language}">${translate(language, labelKey)}</a>`,
  );
  return html`<section id="contact" class="section">
    <h2>${translate(language, 'pages.contact.title')}</h2>
    <p>${translate(language, 'pages.contact.text', { operatorName: operator.name })}</p>
    <a class="address" href="mailto:${operator.email}"><bdi>${operator.email}</bdi></a>
    <div class="buttons">${links}</div>
  </section>`;
}
