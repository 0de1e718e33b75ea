import type { Database } from '../database/Database';
import { openDatabase } from '../database/openDatabase';
import { RecordWriter } from '../database/RecordWriter';
import type { PlatformAdapters } from '../platform/PlatformAdapters';
import { ViewCache } from '../repositories/view/ViewCache';
import { createIdGenerator } from './createIdGenerator';
import { PhotoStore } from './PhotoStore';

/** Everything that one device's use cases work with. */
export interface Services {
  adapters: PlatformAdapters;
  deviceId: string;
  createId(): string;
  database: Database;
  records: RecordWriter;
  views: ViewCache;
  photos: PhotoStore;
}

/** The composition root: opens the device's storage on `adapters`. */
export async function openServices(
  adapters: PlatformAdapters,
): Promise<Services> {
  const createId = createIdGenerator(adapters.clock, adapters.random);
  let deviceId = await adapters.deviceIdStore.getDeviceId();
  if (deviceId === null) {
    deviceId = createId();
    await adapters.deviceIdStore.setDeviceId(deviceId);
  }
  const photos = new PhotoStore(
    adapters.files,
    adapters.imageResizer,
    createId,
  );
  await photos.createDirectory();
  const database = await openDatabase(adapters.sql);
  const records = new RecordWriter(database, deviceId, adapters.clock);
  const views = new ViewCache(records, adapters);
  return { adapters, deviceId, createId, database, records, views, photos };
}
