import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { UserError } from '../../domain/errors';
import { nativeDocumentPicker } from './nativeDocumentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: async () => ({ size: 42 }),
}));

const SOURCE_URI = 'content://downloads/1';

beforeEach(() =>
  (pick as jest.Mock).mockResolvedValue([
    { uri: SOURCE_URI, name: 'Club.csv', size: null },
  ]),
);

test('returns the plain path and the size of the local copy', async () => {
  jest.mocked(keepLocalCopy).mockResolvedValue([
    {
      status: 'success',
      sourceUri: SOURCE_URI,
      localUri: 'file:///My%20Caches/1/import',
    },
  ]);

  expect(await nativeDocumentPicker.pickFile()).toEqual({
    path: '/My Caches/1/import',
    name: 'Club.csv',
    size: 42,
  });
});

test('explains a failed copy to the user', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'error', sourceUri: SOURCE_URI, copyError: 'EIO' },
    ]);

  await expect(nativeDocumentPicker.pickFile()).rejects.toThrow(UserError);
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
  'returns null for %s',
  async code => {
    jest.mocked(pick).mockRejectedValue({ code });

    expect(await nativeDocumentPicker.pickFile()).toBeNull();
  },
);

test('rejects with any other error', async () => {
  const error = { code: 'NULL_PRESENTER' };
  jest.mocked(pick).mockRejectedValue(error);

  await expect(nativeDocumentPicker.pickFile()).rejects.toBe(error);
});
