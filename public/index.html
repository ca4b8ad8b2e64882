<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #fafafa;
        color-scheme: light dark;
        font-synthesis-weight: none;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :where(:focus-visible:not([contenteditable])) {
        outline: 2px solid CanvasText;
        outline-offset: -2px;
      }
      [data-press]:active {
        scale: 0.97;
        opacity: 0.85;
      }
      input[type='range']::-webkit-slider-thumb {
        appearance: none;
        width: 20px;
        height: 20px;
        border-radius: 50%;
        background: currentColor;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #121215;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
