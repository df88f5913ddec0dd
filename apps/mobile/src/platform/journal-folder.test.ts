import { Platform } from 'react-native';
import { journalFolder } from './journal-folder';

const mockExclude = jest.fn();
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/Documents/SQLite' }));
jest.mock('expo', () => ({ requireNativeModule: () => ({ createExcludedFolder: mockExclude }) }));

test('iOS flags the very folder that the journal opens in', async () => {
  const folder = await journalFolder();
  expect(folder).toBe('/Documents/SQLite');
  expect(mockExclude.mock.calls).toEqual(Platform.OS === 'ios' ? [[folder]] : []);
});
