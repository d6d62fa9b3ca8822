/**
 * Adds to app.json the entries with which the app opens `https://<server>/join/CODE`. The systems
 * verify only HTTPS hosts, so a build for a development server has none.
 */
module.exports = function createConfig({ config }) {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!serverUrl?.startsWith('https://')) return config;

  const { hostname } = new URL(serverUrl);
  const inviteIntentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/join/' }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [inviteIntentFilter] },
  };
};
