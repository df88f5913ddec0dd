/** The app's own colours and type. `serifUrl` is the web app's copy of Newsreader, when it is served. */
export function stylesheet(serifUrl: string | undefined): string {
  const face = serifUrl
    ? `@font-face { font-family: Newsreader; src: url('${serifUrl}'); font-display: swap; }`
    : '';
  return `${face}
:root {
  color-scheme: light dark;
  --paper: #f7f3eb; --card: #fffdf8; --text: #22292b; --soft: #5e6668;
  --accent: #2c5a5e; --line: #e2dccf; --alert: #96402f;
}
@media (prefers-color-scheme: dark) {
  :root {
    --paper: #0f1719; --card: #172225; --text: #e9e6dd; --soft: #9aa7a8;
    --accent: #9ccbc4; --line: #263437; --alert: #e8a798;
  }
}
* { box-sizing: border-box; }
[hidden] { display: none !important; }
body {
  display: flex; flex-direction: column; min-height: 100dvh; max-width: 38rem; margin: 0 auto; padding: 2rem 1.5rem 1rem;
  background: var(--paper); color: var(--text); font: 1.0625rem/1.55 system-ui, sans-serif; overflow-wrap: break-word;
}
header { display: flex; align-items: center; gap: 0.625rem; color: var(--soft); font-size: 0.9375rem; }
header svg { flex: none; color: var(--accent); }
main { flex: 1; padding: 2.5rem 0 3rem; }
h1, h2 { font-family: Newsreader, 'Iowan Old Style', Georgia, serif; font-weight: 400; line-height: 1.2; }
h1 { margin: 0 0 1rem; font-size: 2.125rem; }
h2 { margin: 2.5rem 0 0.75rem; font-size: 1.5rem; }
p { margin: 0 0 1rem; }
a { color: var(--accent); text-underline-offset: 0.2em; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
dl { margin: 0 0 1rem; border-bottom: 1px solid var(--line); }
dt { padding-top: 0.875rem; border-top: 1px solid var(--line); font-weight: 600; }
dd { margin: 0.125rem 0 0.875rem; color: var(--soft); }
.soft { color: var(--soft); font-size: 0.9375rem; }
.problem { margin: 0.5rem 0 0; color: var(--alert); }
form { margin: 2rem 0 1.5rem; }
label { display: block; margin-bottom: 0.375rem; color: var(--soft); font-size: 0.9375rem; }
input {
  width: 100%; min-height: 3.25rem; padding: 0 1rem; border: 1px solid var(--soft); border-radius: 0.875rem;
  background: var(--card); color: inherit; font: inherit;
}
.button {
  display: flex; align-items: center; justify-content: center; width: 100%; min-height: 3.25rem; margin: 1.5rem 0 0.75rem;
  padding: 0.5rem 1.25rem; border: 1px solid var(--accent); border-radius: 2rem; background: var(--accent);
  color: var(--paper); font: inherit; font-weight: 500; text-decoration: none; cursor: pointer;
}
.button.quiet { margin: 0 0 1.5rem; background: none; color: var(--accent); }
.button:active { opacity: 0.75; }
footer { display: flex; flex-wrap: wrap; gap: 0 1.5rem; border-top: 1px solid var(--line); font-size: 0.9375rem; }
footer a { padding: 0.75rem 0; text-decoration: none; }
`;
}
