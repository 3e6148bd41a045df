<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Tallyshed</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#f7f7f5, #0e0f10);
      }
      #root {
        display: flex;
      }
      /* The mono face would join "->" or "..." in someone's marks into a programmer's symbol. */
      * {
        font-variant-ligatures: none !important;
      }
      :focus-visible {
        outline: 2px solid light-dark(#b4400a, #ff9257);
        outline-offset: -2px;
      }
      /* On a field, orange would be mistaken for the red of an error. */
      input:focus-visible,
      textarea:focus-visible {
        outline-color: light-dark(#101112, #f4f4f2);
      }
    </style>
  </head>
  <body>
    <noscript>Tallyshed needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
