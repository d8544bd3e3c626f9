<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1a2224" media="(prefers-color-scheme: dark)" />
    <meta name="theme-color" content="#ffffff" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Set a goal, split the work and keep your team on track." />
    <title>Goal Rooms</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#f7f7f7, #0f1516);
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* As on a phone, an icon keeps its size beside words that wrap. */
      svg {
        flex-shrink: 0;
      }
    </style>
    <!-- The chosen theme, before the first paint. securityHeaders.js allows it by its hash. -->
    <script>
      document.documentElement.style.colorScheme = localStorage.getItem('goalrooms/v1/theme');
    </script>
  </head>
  <body>
    <noscript>Goal Rooms needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
