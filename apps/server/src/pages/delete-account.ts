import { Email, RedeemRequest, SIGN_IN_MINUTES } from '@journal/core/api/auth.ts';
import { Hono } from 'hono';
import { html } from 'hono/html';
import * as v from 'valibot';
import { challengeOf } from '../auth/mail-codes.ts';
import { deletionMail } from '../auth/mails.ts';
import { REFUSALS } from '../http/refusals.ts';
import { randomToken } from '../keys.ts';
import type { Parts } from '../parts.ts';
import { page, type Html } from './page.ts';

const TITLE = 'Delete your account';
const PROBLEMS = {
  invalid: 'That does not look like an email address.',
  'rate-limited': 'Too many codes have been asked for. Try again in an hour.',
  unavailable: 'The email could not be sent just now. Nothing has changed. Try again later.',
  expired: 'That code can no longer be used. Ask for a new one.',
  'wrong-code': 'That is not the code we sent. Check the email and try again.',
};

const STILL_BILLED = html`<p>
  A subscription is not cancelled by this. To stop its renewals, cancel it in the App Store or Google Play.
</p>`;

/** Two plain forms, so that an account can be deleted without the app and without scripts. */
export function deleteAccountRoutes({ accounts, mailCodes, limits }: Parts): Hono {
  const app = new Hono();

  app.get('/', (c) => page(c, TITLE, emailForm()));

  app.post('/', async (c) => {
    const typed = new URLSearchParams(await c.req.text()).get('email') ?? '';
    const email = v.safeParse(Email, typed);
    const verifier = randomToken();
    // A code is sent whether or not an account exists, so the page tells a stranger nothing.
    const outcome = email.success
      ? await mailCodes.send({
          purpose: 'deletion',
          email: email.output,
          challenge: challengeOf(verifier),
          network: limits.networkOf(c),
          write: deletionMail,
        })
      : 'invalid';
    if (outcome === 'sent') return page(c, TITLE, codeForm(verifier));
    return page(c, TITLE, emailForm(PROBLEMS[outcome], typed.slice(0, 254)), REFUSALS[outcome][0]);
  });

  app.post('/confirm', async (c) => {
    const form = v.safeParse(RedeemRequest, Object.fromEntries(new URLSearchParams(await c.req.text())));
    if (!form.success) return page(c, TITLE, emailForm(PROBLEMS.expired), 400);
    const { verifier, secret } = form.output;
    const proof = await mailCodes.redeem('deletion', verifier, secret);
    if (proof === 'wrong-code') return page(c, TITLE, codeForm(verifier, PROBLEMS[proof]), 400);
    if (proof === 'expired') return page(c, TITLE, emailForm(PROBLEMS[proof]), 410);

    await accounts.removeByIdentity(proof.emailHash);
    const gone = html`<p>
        Our server now holds no account for that address. The journal on your device is untouched.
      </p>
      ${STILL_BILLED}`;
    return page(c, 'Your account is deleted', gone);
  });

  return app;
}

function emailForm(problem?: string, typed = ''): Html {
  return html`
    <p>
      This removes your account, its sign-ins and its record of your subscription from our server. The journal
      on your device is not touched.
    </p>
    ${STILL_BILLED}
    <form method="post" action="/delete-account">
      <label for="email">The email address you sign in with</label>
      <input
        id="email"
        name="email"
        type="email"
        autocomplete="email"
        value="${typed}"
        aria-describedby="problem"
        required
      />
      ${note(problem)}
      <button class="button">Send me a code</button>
    </form>
    <p class="soft">If you sign in with Apple, use Delete account in the app’s Settings.</p>
  `;
}

function codeForm(verifier: string, problem?: string): Html {
  return html`
    <p>We have sent you a code. It works for ${SIGN_IN_MINUTES} minutes. Deleting cannot be undone.</p>
    <form method="post" action="/delete-account/confirm">
      <input type="hidden" name="verifier" value="${verifier}" />
      <label for="code">Code from the email</label>
      <input
        id="code"
        name="secret"
        inputmode="numeric"
        autocomplete="one-time-code"
        maxlength="16"
        aria-describedby="problem"
        required
      />
      ${note(problem)}
      <button class="button">Delete my account</button>
    </form>
  `;
}

function note(problem: string | undefined): Html {
  return html`<p id="problem" class="problem" role="alert" ${problem ? '' : 'hidden'}>${problem}</p>`;
}
