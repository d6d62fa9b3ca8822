import { i18n } from '@hanjip/app/src/config/i18n';
import { navigationRef } from '@hanjip/app/src/services/navigationRef';

/** Lets the end-to-end tests and the screenshot script navigate and translate inside the page. */
export function exposeAutomationApi() {
  window.hanjip = { navigationRef, translate: (key, values) => i18n.t(key, values) };
}
