import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choices } from '../ui/Choices';
import { Text } from '../ui/Text';
import { space, useColors } from '../ui/theme';

interface SwitchChoicesProps<Name extends string> {
  label: string;
  positions: Record<Name, string>;
  chosen: Name;
  onChoose(name: Name): void;
}

export function SwitchChoices<Name extends string>({
  positions,
  ...rest
}: SwitchChoicesProps<Name>): ReactElement {
  const choices = (Object.keys(positions) as Name[]).map((value) => ({ value, face: positions[value] }));
  return (
    <View style={[styles.row, { borderColor: useColors().line }]}>
      <Text aria-hidden>{rest.label}</Text>
      <Choices choices={choices} {...rest} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { borderTopWidth: 1, paddingVertical: 12, gap: space.s } });
