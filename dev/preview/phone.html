<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>Clearstart</title>
    <link rel="stylesheet" href="./phone.css">
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phoneEntry.jsx"></script>
  </body>
</html>
