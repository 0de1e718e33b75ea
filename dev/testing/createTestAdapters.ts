import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createLocale } from '../../src/domain/locale';
import type { ImageResizer } from '../../src/platform/ImageResizer';
import type {
  Clock,
  PlatformAdapters,
} from '../../src/platform/PlatformAdapters';
import { createMemorySqlDriver } from './createMemorySqlDriver';
import { MemoryFileSystem } from './MemoryFileSystem';

const LABEL_FONT_PATH = `${__dirname}/../../node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf`;

export interface TestAdapters extends PlatformAdapters {
  files: MemoryFileSystem;
}

/** A clock that moves only when a test moves it. */
export class ManualClock implements Clock {
  constructor(private time = Date.UTC(2027, 0, 11, 9, 30)) {}

  now(): number {
    return this.time;
  }

  advance(durationMs: number): void {
    this.time += durationMs;
  }
}

/** Matches the hexadecimal start of a JPEG, PNG, GIF, BMP, WebP or HEIF file. */
const IMAGE_SIGNATURE =
  /^(ffd8ff|89504e47|47494638|424d|52494646|.{8}66747970)/;

/** Node has no image codec, so this checks the file's signature and copies it unchanged. */
function createCopyingResizer(files: MemoryFileSystem): ImageResizer {
  return {
    async resizeToJpeg(source) {
      const bytes = files.getBytes(source);
      if (!IMAGE_SIGNATURE.test(bytes.toString('hex', 0, 8))) {
        throw new Error(`source is not an image: ${source}`);
      }
      const path = `${files.cacheDirectory}/${randomUUID()}.jpg`;
      files.setBytes(path, bytes);
      return path;
    },
  };
}

function subscribeToNothing(): () => void {
  return () => undefined;
}

/** Returns one device's adapters for Node. Every picker cancels until a test overrides it. */
export function createTestAdapters(
  overrides: Partial<TestAdapters> = {},
): TestAdapters {
  const clock = overrides.clock ?? { now: () => Date.now() };
  const files = overrides.files ?? new MemoryFileSystem(clock);
  const secrets = new Map<string, string>();
  let deviceId: string | null = null;
  return {
    configuration: {
      appVersion: '1.0.0',
      defaultServerUrl: '',
      allowsInsecureServer: true,
    },
    locale: createLocale('en-US'),
    clock,
    random: { getBytes: randomBytes },
    sql: createMemorySqlDriver(),
    files,
    secrets: {
      getSecret: async name => secrets.get(name) ?? null,
      setSecret: async (name, value) => {
        secrets.set(name, value);
      },
      removeSecret: async name => {
        secrets.delete(name);
      },
    },
    deviceIdStore: {
      getDeviceId: async () => deviceId,
      setDeviceId: async id => {
        deviceId = id;
      },
    },
    reachability: {
      subscribe(listener) {
        listener(true);
        return subscribeToNothing();
      },
    },
    sockets: {
      connect: () => ({ send: () => undefined, close: () => undefined }),
    },
    lifecycle: { subscribe: subscribeToNothing },
    documentPicker: { pickFile: async () => null },
    deviceContacts: {
      isPickerRestricted: false,
      pickContacts: async () => [],
      requestAccess: async () => 'denied',
      readAllContacts: async () => [],
    },
    photoPicker: { pickPhoto: async () => ({ status: 'cancelled' }) },
    imageResizer: createCopyingResizer(files),
    sharer: { shareFile: async () => true },
    printer: { printPdf: async () => true },
    labelFont: {
      readFont: () => readFile(LABEL_FONT_PATH, 'base64'),
    },
    links: {
      openUrl: async () => true,
      openMap: async () => true,
      openSettings: async () => undefined,
      getInitialUrl: async () => null,
      subscribe: subscribeToNothing,
    },
    clipboard: { copyText: () => undefined },
    shortcuts: { publishContacts: async () => undefined },
    DatePicker: () => null,
    RichTextEditor: () => null,
    ...overrides,
  };
}
