import { createTestServices } from '../../dev/testing/createTestServices';
import { addPhoto } from '../../dev/testing/sync/testRecords';
import { REQUEST_TIMEOUT_MS } from '../api/ApiClient';
import { PhotoUploader } from './PhotoUploader';

test('a photo that a pull reports missing during an upload is uploaded next', async () => {
  const services = await createTestServices();
  const firstRef = await addPhoto(services);
  const secondRef = await addPhoto(services);
  const api = { pushChanges: jest.fn(), pullChanges: jest.fn() };
  const uploader = new PhotoUploader(services.photos, api, REQUEST_TIMEOUT_MS);
  const response = { photoResults: [], missingPhotos: [] };
  api.pushChanges.mockResolvedValue(response).mockImplementationOnce(() => {
    uploader.setMissingPhotos([firstRef, secondRef]);
    return response;
  });

  uploader.setMissingPhotos([firstRef]);
  await uploader.uploadMissingPhotos(() => undefined);

  expect(api.pushChanges.mock.lastCall[0].photos).toMatchObject([
    { hash: secondRef },
  ]);
});
