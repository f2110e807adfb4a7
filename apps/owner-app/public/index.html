<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      :root {
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
      }
      /* Stands in for the splash screen until the app has loaded and covers it. */
      body {
        overflow: hidden;
        margin: 0;
        background: url('/favicon.ico') center / 48px no-repeat #f8f9ff;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background-color: #111d2c;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Pet Clinic needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
