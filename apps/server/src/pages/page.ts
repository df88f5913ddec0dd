import type { Context } from 'hono';
import { html } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Settings } from '../settings/settings.ts';

/** Made by the `html` tag, which escapes every value put into it. */
export type Html = ReturnType<typeof html>;

const POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "script-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

export function page(
  c: Context,
  title: string,
  content: Html,
  status: ContentfulStatusCode = 200,
): Response | Promise<Response> {
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Guided Reflection Journal</title>
        <link rel="stylesheet" href="/pages/style.css" />
      </head>
      <body>
        <header>
          <svg
            width="28"
            height="28"
            viewBox="0 0 28 28"
            fill="none"
            stroke="currentColor"
            aria-hidden="true"
          >
            <circle cx="14" cy="14" r="2.5" fill="currentColor" />
            <circle cx="14" cy="14" r="7.5" opacity="0.7" />
            <circle cx="14" cy="14" r="13" opacity="0.3" />
          </svg>
          Guided Reflection Journal
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <a href="/privacy">Privacy</a><a href="/terms">Terms</a><a href="/delete-account">Delete account</a>
        </footer>
      </body>
    </html>`;
  return c.html(document, status, { 'Content-Security-Policy': POLICY });
}

export function contact({ name = 'the person who started it', email }: Settings['operator']): Html {
  return html`<p>
    This service is run by ${name}. ${email && html`Write to <a href="mailto:${email}">${email}</a>.`}
  </p>`;
}
