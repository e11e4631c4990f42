import { exists, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { files } from '../../src/device/native/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const savePdf = (name) => files.saveFile({ name, type: 'application/pdf', bytes: Uint8Array.of(37, 80, 68, 70, 255) });

test('saveFile writes the bytes into the cache directory', async () => {
  await savePdf('a.pdf');

  expect(writeFile).toHaveBeenCalledWith(
    expect.stringMatching(/^\/cache\/exports\/[\w-]+\/a\.pdf$/),
    'JVBERv8=',
    'base64',
  );
});

test('saveFile returns a percent-encoded URI of the written path', async () => {
  const { uri } = await savePdf('Şubat raporu.pdf');

  expect(uri).toBe(`file://${writeFile.mock.lastCall[0].replace('Şubat raporu', '%C5%9Eubat%20raporu')}`);
});

test('saveFile replaces path and URI delimiters in the name', async () => {
  const { name } = await savePdf('../1/2 #3?.pdf');

  expect(name).toBe('..-1-2 -3-.pdf');
});

test('shareFile does not treat a closed share sheet as an error', async () => {
  await files.shareFile({ uri: 'file:///a.pdf', name: 'a.pdf', type: 'application/pdf' });

  expect(Share.open).toHaveBeenCalledWith({ url: 'file:///a.pdf', type: 'application/pdf', failOnCancel: false });
});

test.each([
  [true, [['/cache/exports']]],
  [false, []],
])('deleteSavedFiles unlinks the export directory only if it exists (%s)', async (isPresent, expectedCalls) => {
  exists.mockResolvedValue(isPresent);

  await files.deleteSavedFiles();

  expect(unlink.mock.calls).toEqual(expectedCalls);
});

test('createUploadBody appends the file descriptor as "file"', async () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation();
  const file = { uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg' };

  await files.createUploadBody(file);

  expect(append).toHaveBeenCalledWith('file', file);
});
