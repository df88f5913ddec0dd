import { SIGN_IN_MESSAGES } from '@journal/core/account/messages.ts';
import type { SignInProblem } from '@journal/core/account/sign-in.ts';
import { useEffect, useState, type ReactElement } from 'react';
import { useCore } from '../../core-context';
import { useOutcome } from '../../parts/use-outcome';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Heading } from '../../ui/Heading';
import { Notice } from '../../ui/Notice';
import { BackButton, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { AppleButton } from './AppleButton';

interface AddressStepProps {
  toRestore: boolean;
  address: string;
  onChange(address: string): void;
  onMailed(): void;
  onBack(): void;
}

export function AddressStep({
  toRestore,
  address,
  onChange,
  onMailed,
  onBack,
}: AddressStepProps): ReactElement {
  const { signIn } = useCore().account;
  const { busy, result: problem, run } = useOutcome<SignInProblem>();
  const [awaitsCode, setAwaitsCode] = useState(false);
  useEffect(() => void signIn.awaitsCode().then(setAwaitsCode), [signIn]);

  const send = (): void =>
    run(async () => {
      const found = await signIn.sendMail(address);
      if (!found) onMailed();
      return found;
    });

  return (
    <Screen
      header={<BackButton onPress={onBack} />}
      footer={
        <>
          <Button label={busy ? 'One moment' : 'Email me a link'} disabled={busy} onPress={send} />
          {signIn.offersApple && <AppleButton onPress={() => run(signIn.withApple)} />}
        </>
      }
    >
      <Heading>{toRestore ? 'Sign in to restore' : 'Sign in'}</Heading>
      <Text tone="soft">
        An account carries Premium between your devices. Your journal stays on this one.
      </Text>
      <Field
        label="Email address"
        value={address}
        onChangeText={onChange}
        onSubmitEditing={send}
        error={problem === 'bad-address' ? SIGN_IN_MESSAGES[problem] : null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {problem && problem !== 'bad-address' && <Notice alert message={SIGN_IN_MESSAGES[problem]} />}
      <Text variant="caption" tone="soft">
        There is no password. The server keeps a scrambled form of your address, and never the address itself.
      </Text>
      {awaitsCode && <Button kind="link" label="I already have a code" onPress={onMailed} />}
    </Screen>
  );
}
