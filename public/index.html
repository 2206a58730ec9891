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
    <script>
      // During an upload a host may send this page in place of the script or the styles, and the
      // browser may keep that answer. The app cannot start then, so it falls to the page to ask again.
      addEventListener('load', async () => {
        // These show that both came. Fetching sound files would slow the next launch by half.
        if (window.expo && getComputedStyle(document.body).boxSizing === 'border-box') return;
        const isPage = async (url, cache) =>
          /html/.test((await fetch(url, { cache })).headers.get('Content-Type'));
        const mend = async (url) =>
          (await isPage(url, 'force-cache')) && !(await isPage(url, 'reload'));
        const files = [...document.querySelectorAll('script[src], link[rel=stylesheet]')];
        const mended = await Promise.allSettled(files.map((file) => mend(file.src ?? file.href)));
        if (mended.some(({ value }) => value)) location.reload();
      });
    </script>
  </body>
</html>
