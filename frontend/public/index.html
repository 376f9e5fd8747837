<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0a3f39;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline-offset: 2px;
      }
      [role='tab']:focus-visible {
        outline-offset: -4px;
      }
    </style>
  </head>
  <body>
    <noscript>TuleRuta needs JavaScript. TuleRuta necesita JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
