// uuid needs `crypto.getRandomValues`, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeDevice } from './src/device/native/createNativeDevice';
import { registerNotificationHandlers } from './src/device/native/notificationPresses';

// babel.config.js inlines API_URL, and rejects a release build unless it is an HTTPS address.
const apiUrl = process.env.API_URL ?? 'http://localhost:8000';
const device = createNativeDevice();

function Root() {
  return <App device={device} apiUrl={apiUrl} />;
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => Root);
