/// <reference types="vite/client" />
import labelFontUrl from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf?url';
import { version } from '../../package.json';
import { createLocale } from '../../src/domain/locale';
import { appStateLifecycle } from '../../src/platform/native/appStateLifecycle';
import { webSocketConnector } from '../../src/platform/native/webSocketConnector';
import type { Reachability } from '../../src/platform/Network';
import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import { FileStore } from './FileStore';
import { PreviewDatePicker } from './PreviewDatePicker';
import { createPreviewDeviceContacts } from './previewDeviceContacts';
import { createPreviewFileOutput } from './previewFileOutput';
import { createPreviewFileSystem, encodeBlob } from './previewFileSystem';
import { createPreviewImageResizer } from './previewImageResizer';
import { createPreviewLinks } from './previewLinks';
import {
  createPreviewDocumentPicker,
  createPreviewPhotoPicker,
} from './previewPickers';
import { PreviewRichTextEditor } from './PreviewRichTextEditor';
import { SERVER_URL_STORAGE_KEY } from './previewSettings';
import { createPreviewSqlDriver } from './previewSqlDriver';
import type { StandInState } from './StandInState';

const browserReachability: Reachability = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

/** Returns the adapters of the browser preview, which `state` controls. */
export async function createPreviewAdapters(
  state: StandInState,
): Promise<PlatformAdapters> {
  const { switches, log } = state;
  const fileStore = await FileStore.open();
  const fileOutput = createPreviewFileOutput(fileStore, switches);
  // A device has the font without a network, so it is fetched before the browser can go offline.
  const labelFont = await (await fetch(labelFontUrl)).blob();

  return {
    configuration: {
      appVersion: version,
      defaultServerUrl:
        localStorage.getItem(SERVER_URL_STORAGE_KEY) ??
        import.meta.env.VITE_SERVER_URL ??
        '',
      allowsInsecureServer: true,
    },
    locale: createLocale(navigator.language),
    clock: { now: () => Date.now() },
    random: {
      getBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    sql: createPreviewSqlDriver(switches),
    files: createPreviewFileSystem(fileStore, switches),
    secrets: {
      getSecret: async name => localStorage.getItem(`secret.${name}`),
      setSecret: async (name, value) =>
        localStorage.setItem(`secret.${name}`, value),
      removeSecret: async name => localStorage.removeItem(`secret.${name}`),
    },
    deviceIdStore: {
      getDeviceId: async () => localStorage.getItem('deviceId'),
      setDeviceId: async deviceId => localStorage.setItem('deviceId', deviceId),
    },
    reachability: browserReachability,
    sockets: webSocketConnector,
    lifecycle: appStateLifecycle,
    documentPicker: createPreviewDocumentPicker(fileStore),
    deviceContacts: createPreviewDeviceContacts(switches),
    photoPicker: createPreviewPhotoPicker(fileStore, switches),
    imageResizer: createPreviewImageResizer(fileStore),
    sharer: fileOutput,
    printer: fileOutput,
    labelFont: { readFont: () => encodeBlob(labelFont) },
    links: createPreviewLinks(state),
    clipboard: {
      copyText(text) {
        log.copiedTexts.push(text);
        navigator.clipboard.writeText(text).catch(console.info);
      },
    },
    shortcuts: {
      async publishContacts(contacts) {
        log.shortcutContacts = contacts;
      },
    },
    DatePicker: PreviewDatePicker,
    RichTextEditor: PreviewRichTextEditor,
  };
}
