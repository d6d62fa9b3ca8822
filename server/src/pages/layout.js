import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  DEFAULT_LANGUAGE,
  getTextDirection,
  LANGUAGES,
  NATIVE_LANGUAGE_NAMES,
} from '@hanjip/domain/languages';
import { translate } from '../i18n/translate.js';
import { html, Markup } from './html.js';

/** The font files hold only Latin characters, 7 kB each. Other scripts use the system's font. */
function buildFontFace(fileName, weight) {
  const base64 = readFileSync(new URL(`fonts/${fileName}`, import.meta.url), 'base64');
  return `@font-face { font-family: Poppins; font-weight: ${weight}; src: url(data:font/woff2;base64,${base64}); }`;
}

const STYLESHEET = [
  buildFontFace('Poppins-Regular-Latin.woff2', 400),
  buildFontFace('Poppins-Bold-Latin.woff2', 700),
  readFileSync(new URL('pages.css', import.meta.url), 'utf8'),
].join('\n');
const STYLE_ELEMENT = new Markup(`<style>${STYLESHEET}</style>`);

// A page runs no script and requests nothing: its styles, fonts and images are part of the document.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}'`,
  'font-src data:',
  'img-src data:',
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
<rect width="100" height="100" rx="28" fill="#047857"/>
<path d="M48 21 23.8 41.2Q22 42.7 22 45V73Q22 78 27 78H48Z" fill="#fff"/>
<path d="M52 21 76.2 41.2Q78 42.7 78 45V73Q78 78 73 78H52Z" fill="#34d399"/></svg>`;
const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}`;

/** Returns the language of `?lang=`, or else the best match of the Accept-Language header. */
export function getPageLanguage(request) {
  if (LANGUAGES.includes(request.query.lang)) return request.query.lang;
  return request.acceptsLanguages(LANGUAGES) || DEFAULT_LANGUAGE;
}

function renderLanguageLinks(currentLanguage) {
  const links = LANGUAGES.map(
    (language) =>
      html`<a
        href="?lang=${language}"
        lang="${language}"
        aria-current="${String(language === currentLanguage)}"
        >${NATIVE_LANGUAGE_NAMES[language]}</a
      >`,
  );
  return html`<nav aria-label="${translate(currentLanguage, 'pages.language')}">${links}</nav>`;
}

function renderDocument({ language, title, description, content }) {
  return html`<!doctype html>
    <html lang="${language}" dir="${getTextDirection(language)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title}</title>
        <meta name="description" content="${description}" />
        <meta property="og:type" content="website" />
        <meta property="og:site_name" content="Hanjip" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <link rel="icon" href="${LOGO_URL}" />
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header><img src="${LOGO_URL}" alt="Hanjip" width="56" height="56" /></header>
        <main>${content}</main>
        ${renderLanguageLinks(language)}
      </body>
    </html>`;
}

/**
 * Sends a page in the layout that all pages share.
 *
 * @param page `{ language, title, description, content }`. `content` is an `html` template.
 *   Messengers show `title` and `description` in the preview of a link.
 */
export function sendPage(response, page) {
  response
    .set('Content-Security-Policy', CONTENT_SECURITY_POLICY)
    .set('Content-Language', page.language)
    .vary('Accept-Language')
    .send(renderDocument(page).text);
}
