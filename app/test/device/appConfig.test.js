import createConfig from '../../app.config';
import { expo as staticConfig } from '../../app.json';

function createConfigForServer(serverUrl) {
  process.env.EXPO_PUBLIC_API_URL = serverUrl;
  return createConfig({ config: staticConfig });
}

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test('associates the iOS app with the host of the server', () => {
  const { ios } = createConfigForServer('https://hanjip.example.com/');

  expect(ios).toEqual({ ...staticConfig.ios, associatedDomains: ['applinks:hanjip.example.com'] });
});

test('lets the Android app open the invite links of the server', () => {
  const { android } = createConfigForServer('https://hanjip.example.com');

  expect(android.intentFilters).toMatchObject([
    {
      autoVerify: true,
      data: [{ scheme: 'https', host: 'hanjip.example.com', pathPrefix: '/join/' }],
    },
  ]);
});

test('adds nothing for a server without HTTPS', () => {
  expect(createConfigForServer('http://192.168.0.2:3000')).toEqual(staticConfig);
});
