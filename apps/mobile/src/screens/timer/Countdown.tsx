import { remainingSeconds, spentMs, type Sitting } from '@journal/core/session/sitting.ts';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { count } from '../../parts/format';
import { Announcement } from '../../ui/Announcement';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { TARGET } from '../../ui/theme';

/** The time left. A screen reader hears it only when this is pressed, never as it changes. */
export function Countdown(): ReactElement | null {
  const { practice, clock, settings } = useCore();
  const sitting = useStore(practice.timer.sitting);
  const hidden = useStore(settings, (values) => values.hideClock);
  const [now, setNow] = useState(clock.now);
  const [told, setTold] = useState<string | null>(null);

  useEffect(() => {
    if (!sitting || sitting.runningSince === null) return;
    const intoSecond = ((spentMs(sitting, clock.now()) % 1000) + 1000) % 1000;
    return clock.after(1000 - intoSecond, () => setNow(clock.now()));
  }, [clock, sitting, now]);

  useEffect(() => (told ? clock.after(4000, () => setTold(null)) : undefined), [clock, told]);

  if (!sitting) return null;
  const face = spentMs(sitting, now) < 0 ? 'Settling' : digits(remainingSeconds(sitting, now));
  return (
    <View style={styles.target}>
      <Text variant="caption" tone="soft" centered aria-hidden style={styles.digits}>
        {hidden && !told ? '·' : face}
      </Text>
      <Tap
        aria-label="Time left"
        onPress={() => setTold(inWords(sitting, clock.now()))}
        style={StyleSheet.absoluteFill}
      />
      <Announcement text={told} />
    </View>
  );
}

function digits(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function inWords(sitting: Sitting, now: number): string {
  const seconds = remainingSeconds(sitting, now);
  return `${count(Math.floor(seconds / 60), 'minute')} and ${count(seconds % 60, 'second')} left`;
}

const styles = StyleSheet.create({
  target: { alignSelf: 'center', justifyContent: 'center', minWidth: 88, minHeight: TARGET },
  digits: { fontVariant: ['tabular-nums'] },
});
