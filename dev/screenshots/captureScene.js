import { API_RESPONSE_HEADERS } from '@hanjip/domain/apiHeaders';

import { createAppPage } from '../preview/createAppPage.js';

const IDLE_PERIOD_MS = 300;
// Skeletons and spinners never stop changing the page.
const SETTLE_TIMEOUT_MS = 2500;
const SERVER_ERROR = { error: { code: 'internal_error', message: 'Forced by a screenshot scene' } };

/** Runs in the page. Resolves when the DOM has not changed for `idlePeriodMs`. */
function waitForIdleDocument({ idlePeriodMs, timeoutMs }) {
  return new Promise((resolve) => {
    let idleTimer = setTimeout(resolve, idlePeriodMs);
    setTimeout(resolve, timeoutMs);
    new window.MutationObserver(() => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(resolve, idlePeriodMs);
    }).observe(window.document, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
  });
}

/** Returns the scene functions that replace API responses, and `waitUntilSettled`. */
function createRequestControls(page, apiUrl) {
  const pendingRequests = new Set();
  let requestCount = 0;
  page.on('request', (request) => {
    pendingRequests.add(request);
    requestCount += 1;
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  /** @param pattern A substring or a RegExp of the request's URL. */
  function routeRequests(pattern, handleRoute) {
    const matchesUrl = ({ href }) =>
      href.startsWith(apiUrl) &&
      (pattern instanceof RegExp ? pattern.test(href) : href.includes(pattern));
    return page.route(matchesUrl, handleRoute);
  }

  function stubRequests(pattern, json, status = 200) {
    const response = { status, json, headers: API_RESPONSE_HEADERS };
    return routeRequests(pattern, (route) => route.fulfill(response));
  }

  return {
    holdRequests: (pattern) =>
      routeRequests(pattern, (route) => pendingRequests.delete(route.request())),
    failRequests: (pattern) => stubRequests(pattern, SERVER_ERROR, 500),
    stubRequests,

    /** Waits until an idle period of the DOM passes in which no request is pending or starts. */
    async waitUntilSettled() {
      const maxAttemptCount = 10;
      for (let attempt = 0; attempt < maxAttemptCount; attempt += 1) {
        const wasIdle = pendingRequests.size === 0;
        const previousRequestCount = requestCount;
        await page.evaluate(waitForIdleDocument, {
          idlePeriodMs: IDLE_PERIOD_MS,
          timeoutMs: SETTLE_TIMEOUT_MS,
        });
        if (wasIdle && requestCount === previousRequestCount) return;
      }
    },
  };
}

/**
 * Shows `scene` in a new page and writes a PNG to `outputPath`, also when the scene fails.
 *
 * @returns `{ error, problems }`, where `error` is undefined on success.
 */
export async function captureScene(scene, { browser, demo, mailer, outputPath, pageOptions }) {
  const account = demo.accounts[scene.account];
  const appPage = await createAppPage(browser, { ...pageOptions, account });
  const { page, problems, navigate, translate, setOffline, reload } = appPage;
  const requestControls = createRequestControls(page, pageOptions.apiUrl);
  const sceneContext = {
    page,
    apiUrl: pageOptions.apiUrl,
    language: pageOptions.language,
    demo,
    mailer,
    navigate,
    translate,
    setOffline,
    reload,
    ...requestControls,
  };

  let error;
  try {
    if (scene.account && !account) {
      throw new Error(`The demo has no account with key=${scene.account}`);
    }
    await scene.prepare?.(sceneContext);
    await appPage.load(scene.path);
    await scene.show?.(sceneContext);
    await requestControls.waitUntilSettled();
  } catch (sceneError) {
    error = sceneError;
  }
  await page.screenshot({ path: outputPath });
  await appPage.close();
  return { error, problems };
}
