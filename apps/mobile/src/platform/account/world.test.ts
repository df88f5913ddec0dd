import { signInAsync, type AppleAuthenticationCredential } from 'expo-apple-authentication';
import { Linking, Platform } from 'react-native';
import { accountWorld } from './world';

jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn() }));

const ios = Platform.OS === 'ios';

test('only iOS asks Apple: with the nonce, for no name or address, and telling a cancel from a failure', async () => {
  const proof = { identityToken: 'identity', authorizationCode: 'code' };
  jest
    .mocked(signInAsync)
    .mockResolvedValueOnce({ ...proof, user: 'someone' } as AppleAuthenticationCredential)
    .mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' })
    .mockRejectedValueOnce({ code: 'ERR_REQUEST_FAILED' });
  const { askApple } = accountWorld();
  const answers = askApple && [await askApple('n'), await askApple('n'), await askApple('n')];
  expect(answers).toEqual(ios ? [proof, 'cancelled', 'failed'] : null);
  expect(jest.mocked(signInAsync).mock.lastCall).toEqual(
    ios ? [{ nonce: 'n', requestedScopes: [] }] : undefined,
  );
});

test('hands over the link that launched the app, and later ones', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('guidedreflection://sign-in#cold');
  const listen = jest.spyOn(Linking, 'addEventListener');
  const open = jest.fn(async () => true);
  accountWorld().watchLinks(open);
  await Promise.resolve();
  listen.mock.lastCall![1]({ url: 'guidedreflection://sign-in#warm' });
  expect(open.mock.calls).toEqual([['guidedreflection://sign-in#cold'], ['guidedreflection://sign-in#warm']]);
});
