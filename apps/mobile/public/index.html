<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <!-- Translating would send the journal to a server. -->
    <meta name="google" content="notranslate" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f7f3eb" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0f1719" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      /* The theme's background, text and accent, so that nothing flashes before the app draws. */
      html {
        background: light-dark(#f7f3eb, #0f1719);
        color: light-dark(#22292b, #e9e6dd);
        -webkit-tap-highlight-color: transparent;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid light-dark(#2c5a5e, #9ccbc4);
        outline-offset: 2px;
      }
      /* A field's own border shows focus. Headings take it for screen readers, but are not controls. */
      :is(
        input:not([type='checkbox']),
        textarea,
        [tabindex='-1']:not([role='radio'], [role='tab'])
      ):focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>This journal needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
