import { createErrorHandler } from '../http/errorHandler.js';
import { translate } from '../i18n/translate.js';
import { html } from './html.js';
import { getPageLanguage, sendPage } from './layout.js';
import { renderNotice } from './parts.js';

function sendErrorPage(request, response) {
  const language = getPageLanguage(request);
  const title = translate(language, 'pages.unavailable.title');
  const text = translate(language, 'pages.unavailable.text');
  const content = renderNotice(
    { iconName: 'alert', tone: 'warning', title, text },
    html`<a class="button primary" href="?lang=${language}">
      ${translate(language, 'pages.retry')}
    </a>`,
  );
  sendPage(response, { language, title, description: text, content });
}

/** Returns the error handler for a page that has no explanations of its own. */
export function createPageErrorHandler(context) {
  return createErrorHandler(context, { sendError: sendErrorPage });
}
