import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from './storage';

// The file system is the in-memory one that expo-file-system ships for Jest.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('an export is written whole, shared, and gone after clearing', async () => {
  await files.save({
    name: 'a.json',
    mimeType: 'application/json',
    parts: [Uint8Array.of(1, 2), Uint8Array.of(3)],
  });
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0]!;
  expect([[...(await new File(uri).bytes())], options]).toEqual([
    [1, 2, 3],
    { mimeType: 'application/json' },
  ]);
  await files.clear();
  expect(new File(uri).exists).toBe(false);
});

test('the picker’s copy of a file is removed once it has been read', async () => {
  const copy = new File(Paths.cache, 'DocumentPicker', 'chosen');
  copy.create({ intermediates: true });
  await copy.write(Uint8Array.of(7, 8));
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri, name: 'chosen', lastModified: 0 }] });
  const picked = await files.pick();
  expect([picked?.size, [...(await picked!.read())], copy.exists]).toEqual([2, [7, 8], false]);
});
