import { html } from 'hono/html';
import type { Html } from './page.ts';

/** Opening this page changes nothing, so a mail scanner cannot use the link up. */
export function signInLink(hasWebApp: boolean): Html {
  return html`
    <div id="choices" hidden>
      <p>Finish on the device where you asked to sign in.</p>
      <a id="app" class="button">Open the app</a>
      ${hasWebApp && html`<a id="browser" class="button quiet">Continue in this browser</a>`}
    </div>
    <p id="by-code" class="soft">If the journal is on another device, type the code from the email there.</p>
    <p id="done" role="status"></p>
    <script type="module" src="/pages/sign-in-link.js"></script>
  `;
}

/** The secret is in the address's fragment, which only a script can read. */
export const SIGN_IN_LINK_SCRIPT = `
const part = (id) => document.getElementById(id);
const secret = location.hash.slice(1);
if (/^[\\w-]+$/.test(secret)) {
  part('app').href = 'guidedreflection://sign-in#' + secret;
  part('browser')?.setAttribute('href', '/#sign-in=' + secret);
  part('choices').hidden = false;

  // A journal open in another tab of this browser finishes the sign-in there.
  const tabs = new BroadcastChannel('sign-in-link');
  tabs.onmessage = ({ data }) => {
    if (data !== 'signed-in') return;
    part('choices').hidden = part('by-code').hidden = true;
    part('done').textContent = 'You are signed in. You can close this tab and go back to your journal.';
  };
  tabs.postMessage(secret);
} else {
  part('by-code').textContent = 'This link is not complete. Type the code from the email into the app instead.';
}
`;
