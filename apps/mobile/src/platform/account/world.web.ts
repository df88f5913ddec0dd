import type { AccountWorld } from '@journal/core/account/world.ts';

const SIGN_IN = '#sign-in=';

export function accountWorld(): AccountWorld {
  return {
    shop: null,
    askApple: null,
    watchLinks(open) {
      function takeFromAddress(): void {
        if (!location.hash.startsWith(SIGN_IN)) return;
        const url = `${location.origin}/${location.hash}`;
        // The secret should not stay in the address bar or the browser's history.
        history.replaceState(history.state, '', location.pathname);
        void open(url);
      }
      takeFromAddress();
      addEventListener('hashchange', takeFromAddress);

      // The mail's link opens in a new tab, which cannot open the journal, so it passes the secret here.
      const tabs = new BroadcastChannel('sign-in-link');
      tabs.onmessage = async ({ data }: MessageEvent<string>) => {
        if (await open(`${location.origin}/${SIGN_IN}${data}`)) tabs.postMessage('signed-in');
      };
    },
  };
}
