<!doctype html>
<html lang="id">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0a0a0a" />
    <title>Cyclist Safety</title>
    <link rel="icon" href="/app/icon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0a0a0a;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
