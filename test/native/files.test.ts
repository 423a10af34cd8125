import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFiles } from '@/platform/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** The asset has no `size`, as with some Android document providers. */
function selectDocument(content: string) {
  const file = new File(Paths.cache, 'picked.json');
  file.create({ overwrite: true });
  file.write(content);
  const asset = { uri: file.uri, name: file.name, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return file;
}

test('a second export under the same name shares the new content', async () => {
  await createFiles().exportJsonFile('backup.json', '{"count": 1000}');

  await createFiles().exportJsonFile('backup.json', '{}');

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(await new File(uri).text()).toBe('{}');
  expect(options).toMatchObject({ mimeType: 'application/json' });
});

test('a file at the size limit is read', async () => {
  selectDocument('{}');

  expect(await createFiles().pickFile(2)).toEqual({
    status: 'picked',
    bytes: new TextEncoder().encode('{}'),
  });
});

test('a file over the size limit is not read', async () => {
  selectDocument('{ }');
  const readBytes = jest.spyOn(File.prototype, 'bytes');

  expect(await createFiles().pickFile(2)).toEqual({ status: 'too-large' });
  expect(readBytes).not.toHaveBeenCalled();
});

test("the picker's cached copy is deleted", async () => {
  const cachedFile = selectDocument('{}');

  await createFiles().pickFile(2);

  expect(cachedFile.exists).toBe(false);
});

test('a cancelled picker is not an error', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createFiles().pickFile(2)).toEqual({ status: 'cancelled' });
});
