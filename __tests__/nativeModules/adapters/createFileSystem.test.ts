import * as library from '@dr.pogodin/react-native-fs';
import {createFileSystem} from '@nativeModules/adapters/createFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  hash: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const fileSystem = createFileSystem();

beforeEach(() => jest.resetAllMocks());

test('exposes the document and cache directories', () => {
  expect(fileSystem).toMatchObject({
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
  });
});

test.each([
  ['writeBase64', ['/a', 'AAEC'], 'writeFile', ['/a', 'AAEC', 'base64']],
  ['appendBase64', ['/a', 'AAEC'], 'appendFile', ['/a', 'AAEC', 'base64']],
  ['writeText', ['/a', '소음'], 'writeFile', ['/a', '소음', 'utf8']],
  ['copyFile', ['/a', '/b'], 'copyFile', ['/a', '/b']],
  ['moveFile', ['/a', '/b'], 'moveFile', ['/a', '/b']],
  ['calculateSha256', ['/a'], 'hash', ['/a', 'sha256']],
  ['remove', ['/a'], 'unlink', ['/a']],
])('%s(%j) calls %s(%j)', async (method, inputs, libraryMethod, expected) => {
  await fileSystem[method](...inputs);

  expect(library[libraryMethod]).toHaveBeenCalledWith(...expected);
});

test('excludes a new directory from backups', async () => {
  await fileSystem.makeDirectory('/documents/clips');

  expect(library.mkdir).toHaveBeenCalledWith('/documents/clips', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('passes the byte count before the byte offset', async () => {
  await fileSystem.readBase64('/a', 4096, 7);

  expect(library.read).toHaveBeenCalledWith('/a', 7, 4096, 'base64');
});

test('rejects an empty byte range', async () => {
  await expect(fileSystem.readBase64('/a', 0, 0)).rejects.toThrow(RangeError);
});

test('returns the size of a file', async () => {
  library.stat.mockResolvedValue({size: 8000});

  await expect(fileSystem.getFileSizeBytes('/a')).resolves.toBe(8000);
});

test('lists files without subdirectories', async () => {
  library.readDir.mockResolvedValue([
    {name: '1.m4a', size: 900, isFile: () => true},
    {name: 'nested', size: 64, isFile: () => false},
  ]);

  await expect(fileSystem.listFiles('/clips')).resolves.toEqual([
    {name: '1.m4a', sizeBytes: 900},
  ]);
});

test('resolves the removal of a missing path', async () => {
  library.unlink.mockRejectedValue(new Error('ENOENT'));
  library.exists.mockResolvedValue(false);

  await expect(fileSystem.remove('/a')).resolves.toBeUndefined();
});

test('rejects a removal that leaves the path in place', async () => {
  library.unlink.mockRejectedValue(new Error('EACCES'));
  library.exists.mockResolvedValue(true);

  await expect(fileSystem.remove('/a')).rejects.toThrow('EACCES');
});

test('returns the free space of internal storage', async () => {
  library.getFSInfo.mockResolvedValue({freeSpace: 500, freeSpaceEx: 9000});

  await expect(fileSystem.getFreeBytes()).resolves.toBe(500);
});
