import { createHash, randomBytes } from 'node:crypto';
import type { Envelope } from '../../../src/domain/record';
import type { Services } from '../../../src/services/Services';

/** Returns the first version of a group by device "a", with `overrides` applied. */
export function createEnvelope(overrides: Partial<Envelope> = {}): Envelope {
  const deviceId = overrides.deviceId ?? 'a';
  return {
    type: 'group',
    id: 'group-1',
    updatedAt: 1000,
    deviceId,
    versions: { [deviceId]: 1 },
    payload: { listId: 'list-1', name: `From ${deviceId}` },
    purged: false,
    ...overrides,
  };
}

/** Returns a unique file with a JPEG signature, as base64. */
export function createPhoto(byteCount = 100) {
  const bytes = Buffer.concat([
    Buffer.from([0xff, 0xd8, 0xff]),
    randomBytes(byteCount),
  ]);
  const hash = createHash('sha256').update(bytes).digest('hex');
  return { hash, data: bytes.toString('base64') };
}

/** Stores a unique photo on the device and returns its `photoRef`. */
export function addPhoto(services: Services, byteCount?: number) {
  return services.photos.addImageBytes(createPhoto(byteCount).data);
}

export function setTitle(services: Services, contactId: string, title: string) {
  return services.records.write([
    { type: 'contact', id: contactId, patch: { title } },
  ]);
}
