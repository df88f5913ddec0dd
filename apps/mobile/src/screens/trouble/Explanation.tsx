import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Heading } from '../../ui/Heading';
import { Rings } from '../../ui/Rings';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

interface ExplanationProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** A whole screen that says what happened, that the words are safe, and what to do. */
export function Explanation({ title, message, children }: ExplanationProps): ReactElement {
  return (
    <Screen contentStyle={styles.content} footer={children}>
      <Rings size={96} />
      <Heading>{title}</Heading>
      <Text tone="soft">{message}</Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
