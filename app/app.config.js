/** What the server stores about a user. The answers in docs/phone-builds.md list the same types. */
const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'DeviceID',
  'PaymentInfo',
  'OtherFinancialInfo',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
];

/** `pod install` adds the required-reason APIs, from the manifests of the libraries that call them. */
const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

/**
 * Returns the entries with which the app opens `https://<server>/join/CODE`. The systems verify only
 * HTTPS hosts, so a build for a development server has none.
 */
function createAppLinks(serverUrl) {
  if (!serverUrl?.startsWith('https://')) return {};

  const { hostname } = new URL(serverUrl);
  const inviteIntentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/join/' }],
  };
  return { associatedDomains: [`applinks:${hostname}`], intentFilters: [inviteIntentFilter] };
}

/** Adds to app.json the privacy manifest and what depends on the build's environment. */
module.exports = function createConfig({ config }) {
  const { associatedDomains, intentFilters } = createAppLinks(process.env.EXPO_PUBLIC_API_URL);
  return {
    ...config,
    ios: {
      ...config.ios,
      appleTeamId: process.env.APPLE_TEAM_ID,
      associatedDomains,
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      ...config.android,
      intentFilters,
    },
  };
};
