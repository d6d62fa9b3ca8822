import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildList, buildProfile } from '../support/builders';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { listRequestBodies, waitForRequest } from '../support/requests';

const PATCH_ROUTE = 'PATCH /profile';

/** Opens Settings in English, after the other phone changed the name and picked Korean. */
async function openSecondPhone() {
  const profile = buildProfile({ language: 'en' });
  const serverProfile = { ...profile, displayName: 'Sita Rai', language: 'ko' };
  const app = await renderApp({
    profile,
    route: { name: 'Settings' },
    routes: {
      'GET /profile': serverProfile,
      'GET /notifications': buildList([]),
      [PATCH_ROUTE]: serverProfile,
    },
  });
  await screen.findByText('Sita Rai');
  return app;
}

test('a toggle on the second phone sends neither name nor language', async () => {
  const { api } = await openSecondPhone();

  await pressControl('switch', 'Bills');

  expect((await waitForRequest(api, PATCH_ROUTE)).body).toEqual({ pushEnabled: { bills: false } });
});

test('the inbox is requested in the language of the phone', async () => {
  const { api, navigate } = await openSecondPhone();

  await navigate('Inbox');

  await waitFor(() => expect(api.getRequests('GET /notifications')[0]?.query.language).toBe('en'));
});

test('a language picked offline is sent once, across restarts', async () => {
  const { api, setOnline, restart, navigate } = await openSecondPhone();
  await setOnline(false);
  await pressControl('radio', 'English');
  await restart();
  await setOnline(true);
  await waitFor(async () => expect(await AsyncStorage.getItem('hanjip.unsentLanguage')).toBeNull());
  await restart();
  await navigate('Settings');

  await pressControl('switch', 'Bills');

  await waitFor(() =>
    expect(listRequestBodies(api, PATCH_ROUTE)).toEqual([
      { language: 'en' },
      { pushEnabled: { bills: false } },
    ]),
  );
});
