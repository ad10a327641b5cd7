<!doctype html>
<html lang="en" data-api-url="{{apiUrl}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shiftline</title>
    <link rel="icon" href="data:," />
    <style>
      /* {{fontFaces}} */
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
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* react-native-safe-area-context measures this element; the padding stands in for a notch and a home bar. */
      body > div[style*='safe-area-inset-top'] {
        padding-top: 44px !important;
        padding-bottom: 20px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&minify=false&dev={{isDevelopment}}"></script>
  </body>
</html>
