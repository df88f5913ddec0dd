// Late, so that filling the cache does not compete with the first launch.
const DELAY_MS = 1000;

// Browsers offer service workers only on HTTPS and loopback addresses.
if ('serviceWorker' in navigator) {
  addEventListener('load', () => {
    setTimeout(() => void navigator.serviceWorker.register('/service-worker.js'), DELAY_MS);
  });
}
