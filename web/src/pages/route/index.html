<!doctype html>
<html lang="id">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rute · Cyclist Safety</title>
    <link rel="icon" href="/app/icon.svg" vite-ignore />
    <script type="module" src="./main.jsx"></script>
  </head>
  <body>
    <noscript>Aktifkan JavaScript untuk melihat rute. Turn on JavaScript to see the route.</noscript>
    <div id="page"></div>
  </body>
</html>
