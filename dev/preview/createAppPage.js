const SESSION_STORAGE_KEY = 'hanjip.session';
const ACTION_TIMEOUT_MS = 30_000;
// Metro may have to build the bundle for the first page.
const LOAD_TIMEOUT_MS = 180_000;

/** Chromium logs these itself for refused requests, which the app is expected to handle. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;
/** Metro reloads the page through these sockets when a source file changes. */
const METRO_SOCKET_PATTERN = /\/(hot|message)$/;

/** Screen heights and safe-area insets of iPhones, in points, by screen width. */
function getPhoneMetrics(width) {
  if (width < 375) return { height: 568, insets: { top: 20, bottom: 0 } };
  if (width < 430) return { height: 844, insets: { top: 47, bottom: 34 } };
  return { height: 932, insets: { top: 59, bottom: 34 } };
}

/** Runs in each new document. The session is stored once, so a sign-out survives a reload. */
function initializeDocument({ apiUrl, fontScale, sessionKey, session }) {
  window.hanjipApiUrl = apiUrl;
  window.hanjipFontScale = fontScale;
  if (window.location.protocol === 'http:' && session && !window.sessionStorage.isInitialized) {
    window.sessionStorage.isInitialized = true;
    window.localStorage.setItem(sessionKey, JSON.stringify(session));
  }
}

function collectProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push({ type: 'error', text: error.stack }));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) {
      problems.push({ type: message.type(), text: message.text() });
    }
  });
  return problems;
}

/** Rejects as soon as the page throws, since the navigator would then never become ready. */
function waitForNavigator(page, load) {
  return new Promise((resolve, reject) => {
    page.once('pageerror', reject);
    load()
      .then(() =>
        page.waitForFunction(() => window.hanjip?.navigationRef.isReady(), null, {
          timeout: LOAD_TIMEOUT_MS,
        }),
      )
      .then(resolve, reject);
  });
}

/** Reports Metro's build error, which would otherwise show only as a blank page. */
async function assertBundleResponse(response) {
  if (!response.ok()) {
    throw new Error(`The bundle failed to build: ${(await response.text()).slice(0, 1500)}`);
  }
}

/**
 * Creates a phone-size page with its own storage. The app starts when `load` is called.
 *
 * @param account `{ token, profile }` to start signed in.
 * @param language The device's language.
 * @param height The screen's height in points; that of a phone of `width` when omitted.
 * @param fontScale The device's text size to emulate; the browser's own text when omitted.
 * @param now The instant at which the page's clock starts; the real time when omitted.
 */
export async function createAppPage(
  browser,
  {
    previewUrl,
    apiUrl,
    account,
    language = 'en',
    colorScheme = 'light',
    width = 390,
    height = getPhoneMetrics(width).height,
    fontScale,
    timeZone = 'Asia/Seoul',
    pixelRatio = 1,
    now,
  },
) {
  const { insets } = getPhoneMetrics(width);
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: { width, height },
    deviceScaleFactor: pixelRatio,
    locale: language,
    colorScheme,
    timezoneId: timeZone,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  await context.addInitScript(initializeDocument, {
    apiUrl,
    fontScale,
    sessionKey: SESSION_STORAGE_KEY,
    session: account && { token: account.token, profile: account.profile },
  });
  await context.routeWebSocket(METRO_SOCKET_PATTERN, () => {});
  if (now) {
    await context.clock.setSystemTime(now);
  }

  const page = await context.newPage();
  const devtoolsSession = await context.newCDPSession(page);
  await devtoolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });

  async function startApp(loadDocument) {
    const bundleResponse = page.waitForResponse(
      (response) => response.request().resourceType() === 'script',
      { timeout: LOAD_TIMEOUT_MS },
    );
    await waitForNavigator(page, () =>
      Promise.all([loadDocument(), bundleResponse.then(assertBundleResponse)]),
    );
  }

  return {
    page,
    /** Page errors and console errors and warnings, as `{ type: 'error' | 'warning', text }`. */
    problems: collectProblems(page),

    load: (path = '/') => startApp(() => page.goto(path)),

    /** Restarts the app with its storage kept. */
    reload: () => startApp(() => page.reload()),

    navigate: (name, params) =>
      page.evaluate((route) => window.hanjip.navigationRef.navigate(...route), [name, params]),

    translate: (key, values) =>
      page.evaluate((request) => window.hanjip.translate(...request), [key, values]),

    async setOffline(isOffline) {
      if (isOffline) {
        // A phone holds the bundle and its assets locally, so they stay available.
        await context.route(`${previewUrl}/**`, async (route) =>
          route.fulfill({ response: await route.fetch() }),
        );
      }
      await context.setOffline(isOffline);
      // Each DevTools session reapplies its own value of navigator.onLine after a reload.
      await devtoolsSession.send('Network.overrideNetworkState', {
        offline: isOffline,
        latency: 0,
        downloadThroughput: -1,
        uploadThroughput: -1,
      });
    },

    async close() {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    },
  };
}
