import { registerRootComponent } from 'expo';

import { App } from './App';
import { createDeviceAdapters } from './src/services/device/createDeviceAdapters';

const adapters = createDeviceAdapters({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

function ProductionApp() {
  return <App adapters={adapters} />;
}

registerRootComponent(ProductionApp);
