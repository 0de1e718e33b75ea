// The entry point of debug builds on iOS and Android.
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { KithbookApp } from '../../src/KithbookApp';
import { createNativeAdapters } from '../../src/platform/native/createNativeAdapters';
import { SampleListButton } from '../tools/SampleListButton';

const adapters = createNativeAdapters({
  // The server of `npm run dev`, as the iOS simulator or `adb reverse` reaches it.
  defaultServerUrl: 'http://127.0.0.1:8787',
  allowsInsecureServer: true,
});

function DevelopmentApp() {
  return (
    <KithbookApp adapters={adapters}>
      <SampleListButton />
    </KithbookApp>
  );
}

AppRegistry.registerComponent(appName, () => DevelopmentApp);
