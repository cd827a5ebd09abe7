<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring around a text field. */
      input:focus,
      textarea:focus {
        outline: none;
      }

      #root:has(> .phone-frame) {
        align-items: center;
        justify-content: center;
        background: #dde3ec;
      }
      .phone-frame {
        width: 390px;
        height: min(844px, 100% - 32px);
        border: 0;
        border-radius: 28px;
        box-shadow: 0 12px 48px #0f172a33;
      }

      .share-sheet {
        box-sizing: border-box;
        width: 100%;
        max-width: none;
        margin: auto 0 0;
        padding: 24px 16px 16px;
        border: 0;
        border-radius: 24px 24px 0 0;
        font:
          15px/1.5 system-ui,
          sans-serif;
      }
      .share-sheet::backdrop {
        background: #0f172a80;
      }
      .share-sheet h1 {
        margin: 0 0 12px;
        font-size: 18px;
      }
      .share-sheet p {
        margin: 0;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      .share-sheet iframe {
        width: 100%;
        height: 60vh;
        border: 1px solid #e2e8f0;
      }
      .share-sheet button {
        width: 100%;
        height: 48px;
        margin-top: 16px;
        border: 0;
        border-radius: 16px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
