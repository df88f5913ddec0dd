import { html } from 'hono/html';
import type { Settings } from '../settings/settings.ts';
import { contact, type Html } from './page.ts';

export function terms({ daily, operator }: Settings): Html {
  return html`
    <p>
      Guided Reflection Journal offers a daily prompt, a timed sitting and a place to reflect. Using it means
      that you accept these terms.
    </p>

    <h2>It is not care</h2>
    <p>
      The app is not a substitute for medical or therapeutic care. It is not a medical device, and does not
      diagnose, treat, cure or prevent any condition. For anything about your health, see a professional.
    </p>
    <p>
      Nobody reads along, and the app never contacts anyone for you. It may not notice when you are in
      distress. If you are in danger, call your local emergency number.
    </p>

    <h2>Questions from AI</h2>
    <p>
      With your consent, a language model writes follow-up questions. They are not advice, and they can miss
      the mark. You can leave any question unanswered, or report it in the app.
    </p>
    <p>
      The free plan has two such questions a session and ${daily.free} a day. Premium has no limit in a
      session, and ${daily.premium} a day. The day ends at midnight UTC. When the service is very busy,
      questions from AI may pause.
    </p>

    <h2>Your words</h2>
    <p>
      What you write is yours. It is kept only on your device, so it is lost with the device unless you make a
      backup. Export, backup and deletion are free on every plan. The
      <a href="/privacy">privacy page</a> lists all that our server keeps.
    </p>

    <h2>Premium</h2>
    <p>
      Premium is a subscription sold by the App Store or Google Play, at the price and for the period shown
      before you buy. It renews automatically until you cancel it in that store, at least a day before the
      period ends. Refunds are handled by the store.
    </p>
    <p>
      A subscription belongs to one account at a time, and restoring it moves it. Deleting your account or the
      app does not cancel it. When it ends, nothing in your journal is deleted.
    </p>

    <h2>The service</h2>
    <p>
      Please use the service only through the app, and do not try to get around its limits. It is offered as
      it is, and may change or stop; the journal on your device keeps working without it. Nothing here takes
      away rights that the law gives you.
    </p>

    <h2>Contact</h2>
    ${contact(operator)}
  `;
}
