<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f5f6f8" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0c111d" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f5f6f8;
      }
      #root {
        display: flex;
      }
      #splash {
        margin: auto;
        font: 700 20px system-ui;
        color: #1546d2;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0c111d;
        }
        #splash {
          color: #8aa9ff;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"><div id="splash">Padel Tennis Booking</div></div>
  </body>
</html>
