<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark light" />
    <title>VHS Tracker</title>
    <link rel="icon" href="../assets/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" crossorigin="use-credentials" />
    <link rel="stylesheet" href="app.css" />
    <script type="module" src="main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
    <div id="announcer" aria-live="polite"></div>
  </body>
</html>
