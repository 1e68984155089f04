<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="app-config" content="{}" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#2F4F3F" />
    <meta name="apple-mobile-web-app-title" content="Tithe" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Tithe Tracking</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f2f2f7;
      }
      #root {
        display: flex;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: 2px solid #4e8f6c;
        outline-offset: -2px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1c1c1e;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Tithe Tracking needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
