<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Gabarit preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <div class="phone"><iframe title="Gabarit" src="./app.html"></iframe></div>
    <aside id="panel"></aside>
  </body>
</html>
