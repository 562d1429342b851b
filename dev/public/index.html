<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chalkmile</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        color-scheme: light dark;
      }
      body {
        background: light-dark(#e4dfd9, #0f0e0d);
      }
      #root {
        display: flex;
        position: relative;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
      }
      [role='menu'],
      [role='menu'] :focus {
        outline: none;
      }
      [role='menuitem'][data-highlighted] {
        background: var(--inset);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
