import Share from 'react-native-share';
import {createShareSheet} from '@nativeModules/adapters/createShareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const ZIP_FILE = {path: '/cache/log.zip', mimeType: 'application/zip'};

test('shares a file URL with its type, and accepts a cancellation', async () => {
  await createShareSheet().shareFile(ZIP_FILE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/log.zip',
    type: 'application/zip',
    failOnCancel: false,
  });
});

test('percent-encodes the file name', async () => {
  await createShareSheet().shareFile({...ZIP_FILE, path: '/cache/쿵 #1?.zip'});

  expect(Share.open.mock.lastCall[0].url).toBe(
    'file:///cache/%EC%BF%B5%20%231%3F.zip',
  );
});

test('rejects when the share sheet fails', async () => {
  Share.open.mockRejectedValueOnce(new Error('activityError'));

  await expect(createShareSheet().shareFile(ZIP_FILE)).rejects.toThrow(
    'activityError',
  );
});
