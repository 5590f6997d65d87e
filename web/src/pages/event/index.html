<!doctype html>
<html lang="id">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Gowes bareng · Cyclist Safety</title>
    <link rel="icon" href="/app/icon.svg" vite-ignore />
    <script type="module" src="./main.jsx"></script>
  </head>
  <body>
    <noscript>Aktifkan JavaScript untuk melihat acara. Turn on JavaScript to see the event.</noscript>
    <div id="page"></div>
  </body>
</html>
