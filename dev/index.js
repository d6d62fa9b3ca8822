import { App } from '@hanjip/app/App';
import { registerRootComponent } from 'expo';
import { Fragment } from 'react';
import { Platform } from 'react-native';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

// Each platform loads only its own modules: react-native-share throws on import in a browser.
function createAdapters() {
  if (Platform.OS === 'web') {
    require('./browser/preview.css');
    require('./browser/polyfillNepaliDates').polyfillNepaliDates();
    require('./browser/exposeAutomationApi').exposeAutomationApi();
    if (window.hanjipFontScale) {
      require('./browser/emulateFontScale').emulateFontScale(window.hanjipFontScale);
    }
    return require('./browser/createBrowserAdapters').createBrowserAdapters({ apiUrl });
  }
  const { createDeviceAdapters } = require('@hanjip/app/src/services/device/createDeviceAdapters');
  return createDeviceAdapters({ apiUrl });
}

const adapters = createAdapters();
const Root = Platform.OS === 'web' ? require('./browser/BrowserRoot').BrowserRoot : Fragment;

registerRootComponent(function DevelopmentApp() {
  return (
    <Root>
      <App adapters={adapters} />
    </Root>
  );
});
