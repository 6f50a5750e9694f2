<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Takewell dev console</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/colors.css" />
    <link rel="stylesheet" href="/main.css" />
  </head>
  <body>
    <script src="/main.js"></script>
  </body>
</html>
