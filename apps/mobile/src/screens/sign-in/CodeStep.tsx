import { SIGN_IN_MESSAGES } from '@journal/core/account/messages.ts';
import { SIGN_IN_MINUTES } from '@journal/core/api/auth.ts';
import type { SignInProblem } from '@journal/core/account/sign-in.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { useAppNavigation } from '../../navigation/routes';
import { useBack } from '../../navigation/use-back';
import { useOutcome } from '../../parts/use-outcome';
import { tryOut } from '../../try-out/seam';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Heading } from '../../ui/Heading';
import { BackButton, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function CodeStep({ address, onBack }: { address: string; onBack(): void }): ReactElement {
  const { signIn } = useCore().account;
  const navigation = useAppNavigation();
  const { busy, result, run } = useOutcome<SignInProblem>();
  const problem = useStore(signIn.linkProblem) ?? result;
  const [code, setCode] = useState('');
  const enter = (): void => run(() => signIn.enterCode(code));
  useBack(onBack);

  return (
    <Screen
      header={<BackButton onPress={onBack} />}
      footer={<Button label={busy ? 'One moment' : 'Sign in'} disabled={busy} onPress={enter} />}
    >
      <Heading>Check your email</Heading>
      <Text tone="soft">
        {address ? `It is on its way to ${address.trim()}. ` : ''}Open its link on this device, or type its
        code, within {SIGN_IN_MINUTES} minutes.
      </Text>
      <Field
        label="Code"
        value={code}
        onChangeText={setCode}
        onSubmitEditing={enter}
        error={problem && SIGN_IN_MESSAGES[problem]}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        style={styles.code}
      />
      <Button kind="link" label="Ask for a new email" onPress={onBack} />
      {tryOut && (
        <Button
          kind="link"
          label={`Find the email in the ${tryOut.title}`}
          onPress={() => navigation.navigate('Tools')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 24, letterSpacing: 4, fontVariant: ['tabular-nums'] } });
