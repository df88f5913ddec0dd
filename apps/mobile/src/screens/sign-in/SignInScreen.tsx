import type { SignInProblem } from '@journal/core/account/sign-in.ts';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_MINUTES } from '@journal/core/api/auth.ts';
import { useEffect, useState, type ReactElement } from 'react';
import { useCore, useStore } from '../../core-context';
import type { RouteProps } from '../../navigation/routes';
import { useRestore } from '../../parts/use-restore';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Heading } from '../../ui/Heading';
import { Notice } from '../../ui/Notice';
import { BackButton, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { AppleButton } from './AppleButton';
import { PROBLEMS } from './problems';

interface StepProps {
  thenRestore: boolean;
  onLeave(): void;
}

export function SignInScreen({ navigation, route }: RouteProps<'SignIn'>): ReactElement {
  const signedIn = useStore(useCore().account.user, (user) => user !== null);
  const Step = signedIn ? SignedIn : SignInForm;
  return <Step thenRestore={route.params?.thenRestore ?? false} onLeave={navigation.goBack} />;
}

function SignInForm({ thenRestore, onLeave }: StepProps): ReactElement {
  const { signIn } = useCore().account;
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sent, setSent] = useState(false);
  const [working, setWorking] = useState(false);
  const [problem, setProblem] = useState<SignInProblem | null>(null);

  async function run(step: () => Promise<SignInProblem | 'sent' | 'signed-in' | 'cancelled'>): Promise<void> {
    if (working) return;
    setWorking(true);
    setProblem(null);
    const result = await step().catch(() => 'unreachable' as const);
    setWorking(false);
    if (result === 'sent') setSent(true);
    else if (result !== 'signed-in' && result !== 'cancelled') setProblem(result);
  }

  const sendEmail = (): Promise<void> => run(() => signIn.sendEmail(email));
  const digits = code.replace(/\D/g, '');
  const redeem = (): Promise<void> =>
    run(async () => (digits.length === SIGN_IN_CODE_LENGTH ? signIn.redeem(digits) : 'wrong-code'));
  const inField = problem === 'bad-email' || problem === 'wrong-code' || problem === 'expired';
  const error = inField ? PROBLEMS[problem] : null;
  const notice = problem && !inField && <Notice alert message={PROBLEMS[problem]} />;

  function changeAddress(): void {
    setSent(false);
    setProblem(null);
  }

  if (sent) {
    return (
      <Screen
        header={<BackButton onPress={changeAddress} />}
        footer={<Button label="Sign in" disabled={working} onPress={redeem} />}
      >
        <Heading>Look in your email</Heading>
        <Text tone="soft">
          A link and a code are on their way to {email.trim()}. Open the link on this device, or type the
          code. Both last {SIGN_IN_MINUTES} minutes.
        </Text>
        <Field
          key="code"
          label={`${SIGN_IN_CODE_LENGTH}-digit code`}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={setCode}
          onSubmitEditing={redeem}
          error={error}
        />
        {notice}
        <Button kind="link" label="Send another email" disabled={working} onPress={sendEmail} />
      </Screen>
    );
  }
  return (
    <Screen
      header={<BackButton onPress={onLeave} />}
      footer={
        <>
          <Button label="Email me a link" disabled={working} onPress={sendEmail} />
          {signIn.offersApple && <AppleButton onPress={() => void run(signIn.withApple)} />}
        </>
      }
    >
      <Heading>{thenRestore ? 'Sign in to restore Premium' : 'Sign in'}</Heading>
      <Text tone="soft">
        An account carries Premium to your other devices, and nothing else. Your journal stays on this phone,
        and your address is kept only as a fingerprint that cannot be read back.
      </Text>
      <Field
        key="email"
        label="Email address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={sendEmail}
        error={error}
      />
      {notice}
    </Screen>
  );
}

function SignedIn({ thenRestore, onLeave }: StepProps): ReactElement {
  const { restore, message } = useRestore();
  useEffect(() => {
    if (thenRestore) void restore();
  }, [thenRestore, restore]);
  return (
    <Screen header={<BackButton onPress={onLeave} />} footer={<Button label="Done" onPress={onLeave} />}>
      <Heading>You are signed in</Heading>
      <Text tone="soft">Premium follows this account to any device where you sign in.</Text>
      {message && <Notice alert message={message} />}
    </Screen>
  );
}
