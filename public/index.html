<!doctype html>
<html lang="%LANG_ISO_CODE%" dir="ltr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121214" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/icon-180.png" />
    <title>%WEB_TITLE%</title>
    <style>
      /* The list has its own pull, so the browser's must not reload the page. */
      html,
      body {
        height: 100%;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* As on a phone: a text's box follows the layout, and its words their own first letter. */
      [dir='auto'] {
        direction: inherit;
        unicode-bidi: plaintext;
      }
      #announcements {
        position: fixed;
        top: 0;
        left: 0;
        width: 1px;
        height: 1px;
        clip-path: inset(50%);
        contain: strict;
        white-space: nowrap;
      }
    </style>
  </head>
  <body>
    <noscript>The converter needs JavaScript. يحتاج المحوّل إلى JavaScript.</noscript>
    <main id="root"></main>
    <div id="announcements" role="status" aria-live="polite"></div>
    <script>
      // Loads the browser's locale data while it would otherwise wait for the bundle.
      (0).toLocaleString();
    </script>
  </body>
</html>
