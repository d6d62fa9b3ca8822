import assert from 'node:assert/strict';
import { after, afterEach, before } from 'node:test';
import { createAppPage } from '../../dev/preview/createAppPage.js';
import { launchBrowser } from '../../dev/preview/launchBrowser.js';
import { servePreview } from '../../dev/preview/servePreview.js';
import { setUpTestServer } from '../../server/test/support/testServer.js';

/**
 * Registers the hooks of an end-to-end test file, which gets its own server, database and browser.
 * A page error or a console error in any page fails the test that opened the page.
 *
 * @param serverOptions Passed to setUpTestServer.
 */
export function setUpEndToEnd(serverOptions) {
  const server = setUpTestServer(serverOptions);
  const appPages = [];
  let preview;
  let browser;

  before(async () => {
    preview = await servePreview();
    browser = await launchBrowser();
  });

  afterEach(async () => {
    const closingPages = appPages.splice(0);
    const errors = closingPages
      .flatMap(({ problems }) => problems)
      .filter(({ type }) => type === 'error');
    await Promise.all(closingPages.map((appPage) => appPage.close()));
    assert.deepEqual(errors, []);
  });

  after(async () => {
    await browser?.close();
    await preview?.close();
  });

  /**
   * Starts the app in a new page whose clock starts at the server's time.
   *
   * @param route `{ name, params }` of the screen to open.
   * @param path The deep link to start from, such as `/join/K7M4QX9P`.
   * @param pageOptions `account`, `language`, `width` and `timeZone` of createAppPage.
   */
  async function openApp({ route, path, ...pageOptions } = {}) {
    const appPage = await createAppPage(browser, {
      previewUrl: preview.url,
      apiUrl: server.url,
      now: server.clock.now(),
      ...pageOptions,
    });
    appPages.push(appPage);
    await appPage.load(path);
    if (route) {
      await appPage.navigate(route.name, route.params);
    }
    return appPage;
  }

  return { server, openApp };
}
