import { createFormatters } from '@hanjip/domain/formatting';
import { translate } from '../../i18n/translate.js';
import { html } from '../../pages/html.js';
import { renderOperatorFooter, renderRows } from '../../pages/parts.js';

function renderSection({ title, text, items }) {
  return html`<section class="section">
    <h2>${title}</h2>
    ${text && html`<p>${text}</p>`} ${items && renderRows(Object.values(items))}
  </section>`;
}

/** Returns the page, for sendPage, of the document that the locale files hold under `textKey`. */
export function buildLegalPage({ path, textKey, updatedDate }, { language, operator }) {
  const { title, text, sections } = translate(language, textKey, {
    returnObjects: true,
    operatorName: operator.name,
  });
  const date = createFormatters(language).formatFullDate(updatedDate);
  const content = html`
    <section class="section">
      <h1>${title}</h1>
      <p class="caption">${translate(language, 'pages.updated', { date })}</p>
      <p class="lead">${text}</p>
    </section>
    ${Object.values(sections).map(renderSection)}
    ${renderOperatorFooter({ language, operator, currentPath: path })}
  `;
  return { language, title, description: text, content };
}
