import type { Alarm, AlarmKind, Alarms } from '@journal/core/bells/world.ts';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { VIBRATIONS } from './signals';

/** Fixed words: a notification shows on the lock screen, so it never carries a prompt or a reflection. */
const WORDS: Record<AlarmKind, string> = {
  opening: 'The sitting has begun.',
  interval: 'The sitting continues.',
  pulse: 'The sitting is ending.',
  closing: 'The sitting is over. Reflect when you are ready.',
  reminder: 'Today’s prompt is here when you are ready.',
};

const CHANNEL_NAMES: Record<AlarmKind, string> = {
  opening: 'Opening bell',
  interval: 'Interval bell',
  pulse: 'Before the closing bell',
  closing: 'Closing bell',
  reminder: 'Daily reminder',
};

/** The plugin in app.config.ts copies these files into the native projects. */
function soundOf({ kind, audible }: Alarm): string {
  if (!audible) return 'silence.wav';
  return kind === 'reminder' ? 'interval.wav' : `${kind}.wav`;
}

const channelId = (kind: AlarmKind, audible: boolean): string => (audible ? kind : `${kind}-silent`);

/** Android fixes a channel's sound and vibration when it is first made, so a silent bell has its own. */
async function openChannel(alarm: Alarm): Promise<string | undefined> {
  if (Platform.OS !== 'android') return undefined;
  const { kind, audible } = alarm;
  const id = channelId(kind, audible);
  await Notifications.setNotificationChannelAsync(id, {
    name: audible ? CHANNEL_NAMES[kind] : `${CHANNEL_NAMES[kind]}, vibration only`,
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: soundOf(alarm),
    enableVibrate: true,
    vibrationPattern: kind === 'reminder' || kind === 'pulse' ? VIBRATIONS.interval : VIBRATIONS[kind],
    showBadge: false,
  });
  return id;
}

/** Android lets a person silence one channel while the app's permission stands. */
async function closingChannelIsSilenced(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(channelId('closing', true));
  return channel !== null && channel.importance < Notifications.AndroidImportance.DEFAULT;
}

export function phoneAlarms(): Alarms {
  // Without a handler of ours the library would ring a second time while the app is open.
  Notifications.setNotificationHandler({
    async handleNotification() {
      const away = AppState.currentState === 'background';
      return { shouldShowBanner: away, shouldShowList: away, shouldPlaySound: away, shouldSetBadge: false };
    },
  });

  return {
    vibrateInPatterns: Platform.OS === 'android',

    async permission() {
      const { status, canAskAgain, granted, ios } = await Notifications.getPermissionsAsync();
      if (status !== 'granted') return canAskAgain && !granted ? 'unasked' : 'blocked';
      if (ios?.allowsSound === false || (await closingChannelIsSilenced())) return 'blocked';
      return (await Notifications.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
    },

    async request(missing) {
      if (missing === 'blocked') await Linking.openSettings();
      else if (missing === 'inexact') await Notifications.requestExactAlarmPermissionsAsync();
      else await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    async schedule(identifier, alarm, inMs) {
      // iOS drops the milliseconds, and would otherwise ring early.
      const date = Math.ceil((Date.now() + inMs) / 1000) * 1000;
      const isBell = alarm.kind !== 'reminder';
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: {
          body: WORDS[alarm.kind],
          sound: soundOf(alarm),
          // People sit with a Focus on.
          interruptionLevel: isBell ? 'timeSensitive' : 'active',
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: await openChannel(alarm),
          delivery: isBell ? 'alarmClock' : 'bestEffort',
        },
      });
    },

    pendingIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    cancel: Notifications.cancelScheduledNotificationAsync,
    clearDelivered: Notifications.dismissAllNotificationsAsync,
  };
}
