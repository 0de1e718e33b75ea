import { KithbookApp } from './src/KithbookApp';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';

const adapters = createNativeAdapters();

/** The root of a release build. */
export function App() {
  return <KithbookApp adapters={adapters} />;
}
