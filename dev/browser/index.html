<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>AskYonder</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="workbench"></div>
    <script type="module" src="/workbench.tsx"></script>
  </body>
</html>
