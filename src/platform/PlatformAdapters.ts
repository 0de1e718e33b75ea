import type { Locale } from '../domain/locale';
import type { AppLifecycle } from './AppLifecycle';
import type { DatePicker } from './DatePicker';
import type { DeviceContacts } from './DeviceContacts';
import type { DocumentPicker } from './DocumentPicker';
import type { FileSharer, Printer } from './FileOutput';
import type { FileSystem } from './FileSystem';
import type { ImageResizer } from './ImageResizer';
import type { LabelFont } from './LabelFont';
import type { Clipboard, Links } from './Links';
import type { Reachability, SocketConnector } from './Network';
import type { PhotoPicker } from './PhotoPicker';
import type { RichTextEditor } from './RichTextEditor';
import type { DeviceIdStore, Secrets } from './Secrets';
import type { SqlDriver } from './SqlDriver';
import type { SystemShortcuts } from './SystemShortcuts';

export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
}

export interface RandomSource {
  /** Returns at most 65,536 cryptographically random bytes. */
  getBytes(byteCount: number): Uint8Array;
}

export interface BuildConfiguration {
  appVersion: string;
  /** The sync server that Settings starts with; empty when the user must enter one. */
  defaultServerUrl: string;
  /** True in development builds, which may reach the sync server over HTTP. */
  allowsInsecureServer: boolean;
}

/** Every device capability that the app uses. An entry point builds one and hands it to the app. */
export interface PlatformAdapters {
  configuration: BuildConfiguration;
  locale: Locale;
  clock: Clock;
  random: RandomSource;
  sql: SqlDriver;
  files: FileSystem;
  secrets: Secrets;
  deviceIdStore: DeviceIdStore;
  reachability: Reachability;
  sockets: SocketConnector;
  lifecycle: AppLifecycle;
  documentPicker: DocumentPicker;
  deviceContacts: DeviceContacts;
  photoPicker: PhotoPicker;
  imageResizer: ImageResizer;
  sharer: FileSharer;
  printer: Printer;
  labelFont: LabelFont;
  links: Links;
  clipboard: Clipboard;
  shortcuts: SystemShortcuts;
  DatePicker: DatePicker;
  RichTextEditor: RichTextEditor;
}
