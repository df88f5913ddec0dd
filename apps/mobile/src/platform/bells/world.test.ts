import * as Audio from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { AppState, Platform, Vibration } from 'react-native';
import { bellsWorld } from './world';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), createAudioPlayer: jest.fn() }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
}));

const audio = jest.mocked(Audio);
const system = jest.mocked(Notifications);

beforeEach(() => jest.clearAllMocks());

test('every bell first undoes the audio mode that dictation leaves, so a muted phone stays silent', async () => {
  const steps: unknown[] = [];
  audio.setAudioModeAsync.mockImplementation(async (mode) => void steps.push(mode));
  audio.createAudioPlayer.mockReturnValue({
    addListener: jest.fn(),
    play: () => steps.push('play'),
  } as never);
  const world = bellsWorld();
  await world.play('closing');
  await world.play('closing');
  const mode = expect.objectContaining({ playsInSilentMode: false, allowsRecording: false });
  expect(steps).toEqual([mode, 'play', mode, 'play']);
});

test('the end of a sitting is three pulses', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  bellsWorld().vibrate('closing');
  expect(vibrate.mock.calls[0]![0]).toHaveLength(Platform.OS === 'ios' ? 3 : 6);
});

test('a notification is silent while the app is on screen, and rings once it has left', async () => {
  bellsWorld();
  const { handleNotification } = system.setNotificationHandler.mock.calls[0]![0]!;
  const rings = [];
  for (const currentState of ['active', 'inactive', 'background']) {
    Object.assign(AppState, { currentState });
    rings.push((await handleNotification({} as never)).shouldPlaySound);
  }
  expect(rings).toEqual([false, false, true]);
});

test.each([
  [true, 'closing.wav', 'closing'],
  [false, 'silence.wav', 'closing-silent'],
])('the closing bell is an alarm that is never early (audible: %s)', async (audible, sound, channel) => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(1_000_250);
  await bellsWorld().alarms.schedule('id', { kind: 'closing', at: 0, audible }, 60_000);
  now.mockRestore();
  const android = Platform.OS === 'android';
  expect(system.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id',
    content: { body: expect.stringContaining('over'), sound, interruptionLevel: 'timeSensitive' },
    trigger: {
      type: 'date',
      date: 1_061_000,
      delivery: 'alarmClock',
      channelId: android ? channel : undefined,
    },
  });
  const opened = [
    channel,
    expect.objectContaining({ sound, vibrationPattern: [0, 600, 350, 600, 350, 600] }),
  ];
  expect(system.setNotificationChannelAsync.mock.calls).toEqual(android ? [opened] : []);
});

const ALLOWED = { status: 'granted', granted: true, canAskAgain: true };

test.each([
  ['unasked', { status: 'undetermined', granted: false, canAskAgain: true }, true],
  // What Android 13 answers before it has ever asked.
  ['unasked', { status: 'denied', granted: false, canAskAgain: true }, true],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }, true],
  ['blocked', { ...ALLOWED, status: 'denied' }, true],
  ['blocked', { ...ALLOWED, ios: { allowsSound: false } }, true],
  ['inexact', ALLOWED, false],
  ['granted', ALLOWED, true],
])('the permission is %s for %j', async (expected, answer, exact) => {
  system.getPermissionsAsync.mockResolvedValue(answer as never);
  system.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: exact } as never);
  expect(await bellsWorld().alarms.permission()).toBe(expected);
});
