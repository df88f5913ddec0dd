// Under Jest the Android half of the system's time picker throws on import.
export { View as default } from 'react-native';
export const DateTimePickerAndroid = { open: jest.fn() };
