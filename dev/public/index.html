<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Spentiment</title>
    <link rel="icon" href="/vendor/logo.png" />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #d9d9e6;
      }
      #root {
        display: flex;
        max-width: 430px;
        height: 100%;
        margin: 0 auto;
        overflow: clip;
      }
      * {
        scrollbar-width: none;
      }
      /* A multiline input grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
