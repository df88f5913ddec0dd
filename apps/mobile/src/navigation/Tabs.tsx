import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArchiveScreen } from '../screens/archive/ArchiveScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { Icon, type IconName } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { column, space, useColors } from '../ui/theme';
import { InFront } from './InFront';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();
const ICONS: Record<keyof TabRoutes, IconName> = { Today: 'today', Archive: 'archive', Settings: 'settings' };

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <InFront>{children}</InFront>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Archive" getComponent={() => ArchiveScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const bar = { borderColor: colors.line, backgroundColor: colors.background, paddingBottom: insets.bottom };
  return (
    <View role="navigation" style={[styles.bar, bar]}>
      <View role="tablist" style={[column, styles.tabs]}>
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          return (
            <Tap
              key={key}
              role="tab"
              aria-selected={selected}
              onPress={() => {
                // A list that is already showing scrolls to its top on this.
                navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                navigation.navigate(name);
              }}
              style={styles.tab}
            >
              <Icon name={ICONS[name as keyof TabRoutes]} color={selected ? colors.accent : colors.soft} />
              <Text
                tone={selected ? 'accent' : 'soft'}
                maxFontSizeMultiplier={1.5}
                style={[styles.label, selected && styles.selected]}
              >
                {name}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row', paddingHorizontal: 0 },
  tab: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: 10 },
  label: { fontSize: 12, lineHeight: 16 },
  selected: { fontWeight: '600' },
});
