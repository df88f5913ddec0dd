import { testAccountWorld } from '@journal/core/testing/account-world.ts';
import { scriptedServer } from '@journal/core/testing/server.ts';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../../testing/render-app';

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

const PREMIUM = {
  id: 'premium',
  store: 'apple',
  productId: 'premium.monthly',
  state: 'active',
  expiresAt: '2027-02-06T12:00:00.000Z',
  renews: true,
};

test('with no store the Paywall says so, and Restore goes on through sign-in: Apple on iOS, a code on Android', async () => {
  const script = scriptedServer();
  const proofs: unknown[] = [];
  const ios = Platform.OS === 'ios';
  const signIn = (body: unknown) => {
    proofs.push(body);
    return Response.json({ token: 'session', account: { id: 'a', method: ios ? 'apple' : 'email' } });
  };
  Object.assign(script.routes, {
    '/entitlements/products': () => Response.json({ products: [], quotas: { free: 20, premium: 300 } }),
    '/auth/apple/nonce': () => Response.json({ nonce: 'once' }),
    '/auth/apple': signIn,
    '/auth/magic-link': () => new Response(null, { status: 204 }),
    '/auth/magic-link/redeem': signIn,
    '/entitlements/restore': () => Response.json({ entitlements: [PREMIUM] }),
  });
  const askApple = async (nonce: string) => ({ identityToken: `for ${nonce}`, authorizationCode: 'code' });
  const core = await renderApp({ script, account: testAccountWorld(ios ? { askApple } : {}) });

  await press(/Choose a category, locked/);
  await screen.findByText(/not in a browser/);
  expect(screen.getByText(/Up to 300 AI questions a day/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();

  await press('Restore');
  if (ios) {
    await fireEvent.press(await screen.findByTestId('apple-sign-in'));
  } else {
    await fireEvent.changeText(await screen.findByLabelText('Email address'), 'reader@example.com');
    await press('Email me a link');
    await fireEvent.changeText(await screen.findByLabelText('Code'), '1234 5678');
    await press('Sign in');
  }
  await screen.findByText('Premium restored');
  expect(proofs).toMatchObject([
    ios ? { identityToken: 'for once', authorizationCode: 'code' } : { secret: '12345678' },
  ]);
  expect(core.settings.get().entitlement).toMatchObject({ premium: true, userId: 'a' });
});

test('an unreachable server gives the plain message, and keeps the typed address', async () => {
  await renderApp();
  await press(/Choose a category, locked/);
  await press('Restore');
  await fireEvent.changeText(await screen.findByLabelText('Email address'), 'reader@example.com');
  await press('Email me a link');
  await screen.findByText("Can't reach sign-in, try later");
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('reader@example.com');
});
