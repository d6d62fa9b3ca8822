import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { expectText } from '../support/assertions';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { PENDING_REPLY } from '../support/startApiStub';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const SETTINGS_ROUTE = { name: 'Settings' };

function pressLink(name) {
  return pressControl('link', name);
}

test('Welcome opens the terms in the app’s language', async () => {
  const { api } = await renderApp({ isSignedIn: false, language: 'ko' });

  await pressLink('이용약관');

  expect(Linking.openURL).toHaveBeenLastCalledWith(`${api.url}/terms?lang=ko`);
});

test('Settings opens the privacy policy', async () => {
  const { api } = await renderApp({ route: SETTINGS_ROUTE });

  await pressLink(/Privacy policy/);

  expect(Linking.openURL).toHaveBeenLastCalledWith(`${api.url}/privacy?lang=en`);
});

test('the contact starts an email that names the app’s version', async () => {
  await renderApp({ route: SETTINGS_ROUTE });

  await pressLink(/operator@example.com/);

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'mailto:operator@example.com?subject=Hanjip%201.2.3',
  );
});

test('the contact is copied on a phone without an email app', async () => {
  await renderApp({ route: SETTINGS_ROUTE });
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await pressLink(/operator@example.com/);

  await expectText(/we copied the address/);
  expect(setStringAsync).toHaveBeenLastCalledWith('operator@example.com');
});

test('the contact opens the web page until the address has loaded', async () => {
  const routes = { 'GET /operator': PENDING_REPLY };
  const { api } = await renderApp({ route: SETTINGS_ROUTE, routes });

  await pressLink(/Contact us/);

  expect(Linking.openURL).toHaveBeenLastCalledWith(`${api.url}/privacy?lang=en#contact`);
});
