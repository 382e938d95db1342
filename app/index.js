import { registerRootComponent } from 'expo';
import { createDeviceAdapters } from './src/adapters/createDeviceAdapters';
import { createDeviceAuthClient } from './src/adapters/createDeviceAuthClient';
import { readConfig } from './src/adapters/readConfig';
import { App } from './src/App';
import { createServices } from './src/services/createServices';

const config = readConfig();
const services = createServices({
  ...createDeviceAdapters(),
  authClient: createDeviceAuthClient(config.firebase),
  config,
});

registerRootComponent(function ReleaseApp() {
  return <App services={services} />;
});
