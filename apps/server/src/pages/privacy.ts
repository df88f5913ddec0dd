import { SIGN_IN_MINUTES } from '@journal/core/api/auth.ts';
import { HISTORY_TURNS, type Processor } from '@journal/core/api/deepen.ts';
import { html } from 'hono/html';
import { ENDED_SUBSCRIPTION_DAYS } from '../database/sweep.ts';
import { REPORT_DAYS } from '../reports/reports.ts';
import type { Settings } from '../settings/settings.ts';
import { contact, type Html } from './page.ts';

/** Accounts for every table in database/schema.ts. Change the two together. */
export function privacy(operator: Settings['operator'], processor: Processor): Html {
  return html`
    <p>
      Your journal stays on your device. Our server stores no reflection, no email address, no IP address and
      nothing about your device. The app has no analytics, advertising or crash reporting.
    </p>

    <h2>What leaves your device</h2>
    <p>
      If you agree to questions from AI, each Send carries the day’s prompt, your new reflection, and up to
      ${HISTORY_TURNS} earlier reflections and questions from the same session. They are read by
      <strong>${processor.name}</strong>. ${processor.keeps}
    </p>
    <p>
      The app asks you first, and asks again if that name changes. You can withdraw in Settings, or keep any
      one reflection on your phone. The whole practice works without AI.
    </p>
    <p>Speech is turned into text on your device. No audio is stored or sent.</p>

    <h2>What our server keeps</h2>
    <p>A keyed hash, below, lets the server recognise something again, but not read it.</p>
    <dl>
      <dt>Your account, if you sign in</dt>
      <dd>
        A random id, how you signed in, and a keyed hash of your email address or of Apple’s id for you. With
        Apple, also an encrypted token, used only to disconnect the app when you delete the account. Kept
        until you do.
      </dd>
      <dt>Each sign-in</dt>
      <dd>
        A keyed hash of its token, and when it was last used, to within a day. Kept until you sign out, or for
        a year unused.
      </dd>
      <dt>A sign-in or deletion under way</dt>
      <dd>
        Keyed hashes of your address, the code and the link, or of a one-time number for Apple. Kept until
        used, for ${SIGN_IN_MINUTES} minutes at most.
      </dd>
      <dt>Your subscription, if you buy one</dt>
      <dd>
        The store, the plan, its state and dates, the store’s reference to it (encrypted), and the random id
        that owns it. Kept until you delete your account, or ${ENDED_SUBSCRIPTION_DAYS} days after it ends.
        The ids of the store’s notices are kept for a week. We never see your name or payment details.
      </dd>
      <dt>Counts that prevent abuse</dt>
      <dd>
        How many questions a random id asked today, kept until midnight UTC. How many requests came from a
        keyed hash of a network or email address, kept until the hour ends.
      </dd>
      <dt>Questions you report</dt>
      <dd>
        The question as you sent it, your reason and the day, tied to nobody. Kept for ${REPORT_DAYS} days.
      </dd>
    </dl>
    <p>
      What has expired is deleted within ten minutes. The server’s log holds kinds of error, and nothing that
      you sent.
    </p>

    <h2>Who else is involved</h2>
    <p>
      Our mail provider sees your address in order to deliver a code. Apple or Google handles a purchase under
      its own policy. The company that hosts the server carries its traffic, and so sees IP addresses. We sell
      nothing about you.
    </p>

    <h2>Deleting</h2>
    <p>
      In the app’s Settings, Delete all data erases the journal from your device, and Delete account removes
      your account from our server. An email account can also be <a href="/delete-account">deleted here</a>.
      We cannot read or recover your journal, because we never had it.
    </p>

    <h2>Contact</h2>
    ${contact(operator)}
  `;
}
