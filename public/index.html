<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta
      name="description"
      content="Forecasts, radar and alerts for exactly where you are, from official sources."
    />
    <meta name="theme-color" content="#F4EEE3" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0A1936" media="(prefers-color-scheme: dark)" />
    <title>Petrel</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #f4eee3;
        -webkit-font-smoothing: antialiased;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0a1936;
        }
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #74879e transparent;
      }
    </style>
  </head>
  <body>
    <noscript>Petrel needs JavaScript to show the weather.</noscript>
    <div id="root"></div>
  </body>
</html>
