import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Announcement } from './Announcement';
import { Text } from './Text';
import { space, useColors } from './theme';

interface NoticeProps {
  message: string;
  /** Read out at once, for something that has gone wrong. */
  alert?: boolean;
  /** What to do about it: Buttons of the `quiet` kind. */
  children?: ReactNode;
}

export function Notice({ message, alert, children }: NoticeProps): ReactElement {
  return (
    <View style={[styles.notice, { backgroundColor: useColors().tint }, !!children && styles.withActions]}>
      <Text variant="caption" role={alert ? 'alert' : undefined} aria-live={alert ? 'polite' : undefined}>
        {message}
      </Text>
      {/* iOS has no live regions. */}
      {alert && Platform.OS === 'ios' && <Announcement text={message} />}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.m, paddingVertical: 14, borderRadius: space.m },
  withActions: { paddingBottom: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l },
});
