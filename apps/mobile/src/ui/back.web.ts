// The app has one address. An extra history entry catches the browser's Back, as Android's would be caught.
const GUARD = 'guard';
const handlers: (() => boolean)[] = [];

function guard(): void {
  if (history.state !== GUARD) history.pushState(GUARD, '');
}

// Browsers skip over entries that were added before the person touched the page.
addEventListener('click', guard, true);
addEventListener('keydown', guard, true);
addEventListener('popstate', () => {
  if (history.state === GUARD) return;
  if (handlers.findLast((handler) => handler())) guard();
  else history.back();
});

export function onBack(handler: () => boolean): () => void {
  handlers.push(handler);
  return () => void handlers.splice(handlers.indexOf(handler), 1);
}

export function popOnBack(pop: () => boolean): () => void {
  handlers.unshift(pop);
  return () => void handlers.splice(handlers.indexOf(pop), 1);
}
