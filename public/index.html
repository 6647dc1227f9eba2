<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script>
      // Applies the chosen theme to the blank page that shows while the bundle loads.
      try {
        const { theme } = JSON.parse(localStorage.getItem('stillvow:settings'));
        if (theme !== 'system') document.documentElement.style.colorScheme = theme;
      } catch {
        // Without readable settings the page follows the system.
      }
    </script>
  </head>
  <body>
    <noscript>Stillvow needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
