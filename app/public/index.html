<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FBF7F1" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#161312" />
    <meta name="format-detection" content="telephone=no" />
    <title>あとばなし</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #fbf7f1;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #161312;
        }
      }
      body {
        margin: 0;
        overflow: hidden;
        line-break: strict;
        text-wrap: pretty;
      }
      /* Otherwise earlier lines would rewrap during typing. */
      textarea {
        text-wrap: stable;
      }
      /* Inside the control, where no scrolling parent clips it. */
      :focus-visible:not(input, textarea) {
        outline: 2px solid CanvasText;
        outline-offset: -2px;
      }
      /* Hidden tabs stay mounted. This takes their controls out of the tab order. */
      [aria-hidden='true'] main {
        visibility: hidden;
      }
      #root {
        display: flex;
      }
      /* The map's credit follows the theme, and its links differ by more than colour. */
      #root .maplibregl-ctrl-attrib {
        background: Canvas;
        color: CanvasText;
        font-size: 10px;
        line-height: 16px;
      }
      #root .maplibregl-ctrl-attrib a {
        color: inherit;
        text-decoration: underline;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>あとばなしを使うには、JavaScriptを有効にしてください。</p>
      <p lang="en">Turn on JavaScript to use Atobanashi.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
