import * as fs from '@dr.pogodin/react-native-fs';
import { nativeFileSystem } from './nativeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  readDir: jest.fn(),
  stat: async () => ({ size: 10 }),
  unlink: jest.fn(),
}));

afterEach(() => jest.resetAllMocks());

test('limits a read to the rest of the file', async () => {
  await nativeFileSystem.readChunk('/a', 6, 100);

  expect(fs.read).toHaveBeenCalledWith('/a', 4, 6, 'base64');
});

test.each([
  ['at the end of the file', 10, 100],
  ['of zero bytes', 0, 0],
])('returns nothing for a read %s', async (_title, offset, byteCount) => {
  expect(await nativeFileSystem.readChunk('/a', offset, byteCount)).toBe('');
});

test('refuses to move a file over another', async () => {
  jest.mocked(fs.exists).mockResolvedValue(true);

  await expect(nativeFileSystem.moveFile('/a', '/b')).rejects.toThrow('EEXIST');
  expect(fs.moveFile).not.toHaveBeenCalled();
});

test('ignores the removal of a missing path', async () => {
  jest.mocked(fs.unlink).mockRejectedValue(new Error('File does not exist'));
  jest.mocked(fs.exists).mockResolvedValue(false);

  await expect(nativeFileSystem.removePath('/a')).resolves.toBeUndefined();
});

test('reports a removal that left the path in place', async () => {
  jest.mocked(fs.unlink).mockRejectedValue(new Error('EACCES'));
  jest.mocked(fs.exists).mockResolvedValue(true);

  await expect(nativeFileSystem.removePath('/a')).rejects.toThrow('EACCES');
});

test('lists files without directories', async () => {
  jest.mocked(fs.readDir).mockResolvedValue([
    { name: 'a.jpg', mtime: new Date(5000), isFile: () => true },
    { name: 'nested', mtime: new Date(5000), isFile: () => false },
  ] as fs.ReadDirResItemT[]);

  expect(await nativeFileSystem.listFiles('/photos')).toEqual([
    { name: 'a.jpg', path: '/photos/a.jpg', modifiedAt: 5000 },
  ]);
});

test('percent-encodes an image URI', async () => {
  expect(await nativeFileSystem.getImageUri('/My Files/#1.jpg')).toBe(
    'file:///My%20Files/%231.jpg',
  );
});
