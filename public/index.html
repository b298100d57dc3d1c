<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#FAFAFA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0B1622" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <style>
      /* react-native-web's root styles: the app fills the window and scrolls inside it. */
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
      }
      body {
        margin: 0;
        overflow: hidden;
      }

      /* Shown until the script runs, in the page and heading colours of constants/colors.ts. */
      body {
        background-color: #fafafa;
        color: #102a43;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background-color: #0b1622;
          color: #f0f4f8;
        }
      }
      #splash {
        margin: auto;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <div id="splash">
        <h1>Tonada</h1>
        <noscript>Activa JavaScript en tu navegador para usar Tonada.</noscript>
      </div>
    </div>
  </body>
</html>
