<!doctype html>
<html lang="tr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Kıvam</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: clip;
        background: #121212;
        color: #fff;
        color-scheme: dark;
        font-family: Roboto, sans-serif;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      textarea {
        field-sizing: content;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }

      .desktop {
        flex: 1;
        display: grid;
        place-items: center;
        background: #050505;
      }
      .phone {
        display: flex;
        flex-direction: column;
        width: 390px;
        height: min(844px, 100vh - 32px);
        overflow: clip;
        border: 1px solid #333;
        border-radius: 44px;
        background: #121212;
      }
      .phone iframe {
        flex: 1;
        border: 0;
      }
      .status-bar {
        height: 47px;
        padding-left: 36px;
        font-size: 15px;
        font-weight: 600;
        line-height: 54px;
      }
      .home-indicator {
        width: 134px;
        height: 5px;
        margin: 8px auto;
        border-radius: 3px;
        background: #fff;
      }

      .picker-backdrop {
        position: fixed;
        inset: 0;
        display: flex;
        align-items: flex-end;
        background: #0009;
      }
      .picker {
        flex: 1;
        padding: 24px 20px 34px;
        border-radius: 24px 24px 0 0;
        background: #1e1e1e;
      }
      .picker label {
        display: grid;
        gap: 16px;
        font-size: 18px;
        font-weight: 700;
      }
      .picker input {
        padding: 14px;
        border: 0;
        border-radius: 14px;
        background: #2c2c2c;
        font: 400 16px Roboto;
      }
      .picker footer {
        display: flex;
        gap: 12px;
        margin-top: 20px;
      }
      .picker button {
        flex: 1;
        height: 52px;
        border: 0;
        border-radius: 16px;
        background: #2c2c2c;
        font: 700 16px Roboto;
      }
      .picker button[type='submit'] {
        background: #22c55e;
        color: #06210f;
      }

      .call-view {
        flex: 1;
        width: 100%;
        border: 0;
      }
      .pdf-view {
        flex: 1 1 0;
        overflow-y: auto;
        padding: 0 12px;
      }
      .pdf-view canvas {
        display: block;
        width: 100%;
        margin: 12px 0;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/vendor.js"></script>
    <script src="/main.js"></script>
  </body>
</html>
