import Clipboard from '@react-native-clipboard/clipboard';
import 'react-native-get-random-values';
import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';
import { syncServerUrl } from '../../../app.json';
import { version } from '../../../package.json';
import type { BuildConfiguration, PlatformAdapters } from '../PlatformAdapters';
import { appStateLifecycle } from './appStateLifecycle';
import { keychainSecrets } from './keychainSecrets';
import { NativeDatePicker } from './NativeDatePicker';
import { createNativeDeviceContacts } from './nativeDeviceContacts';
import { nativeDeviceIdStore } from './nativeDeviceIdStore';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativePrinter, nativeSharer } from './nativeFileOutput';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeImageResizer } from './nativeImageResizer';
import { nativeLabelFont } from './nativeLabelFont';
import { nativeLinks } from './nativeLinks';
import { nativePhotoPicker } from './nativePhotoPicker';
import { createNetInfoReachability } from './netInfoReachability';
import { createOpSqliteDriver } from './opSqliteDriver';
import NativeSystemShortcuts from './specs/NativeSystemShortcuts';
import { TentapEditor } from './TentapEditor';
import { webSocketConnector } from './webSocketConnector';

/** Installed by react-native-get-random-values. */
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

/** Returns the adapters of iOS and Android. `configuration` replaces values of the release build. */
export function createNativeAdapters(
  configuration: Partial<BuildConfiguration> = {},
): PlatformAdapters {
  return {
    configuration: {
      appVersion: version,
      defaultServerUrl: syncServerUrl,
      allowsInsecureServer: false,
      ...configuration,
    },
    locale: {
      languageTag: getLocales()[0].languageTag,
      countryCode: getCountry(),
      ...getNumberFormatSettings(),
    },
    clock: { now: () => Date.now() },
    random: {
      getBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    sql: createOpSqliteDriver(nativeFileSystem.documentDirectory),
    files: nativeFileSystem,
    secrets: keychainSecrets,
    deviceIdStore: nativeDeviceIdStore,
    reachability: createNetInfoReachability(),
    sockets: webSocketConnector,
    lifecycle: appStateLifecycle,
    documentPicker: nativeDocumentPicker,
    deviceContacts: createNativeDeviceContacts(),
    photoPicker: nativePhotoPicker,
    imageResizer: nativeImageResizer,
    sharer: nativeSharer,
    printer: nativePrinter,
    labelFont: nativeLabelFont,
    links: nativeLinks,
    clipboard: { copyText: text => Clipboard.setString(text) },
    shortcuts: {
      publishContacts: contacts =>
        NativeSystemShortcuts.publishContacts(JSON.stringify(contacts)),
    },
    DatePicker: NativeDatePicker,
    RichTextEditor: TentapEditor,
  };
}
