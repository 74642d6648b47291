<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Wildacre</title>
    <link rel="icon" href="/images/logo.svg" />
    <link rel="stylesheet" href="/maplibre/maplibre-gl.css" />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        background: #ded9cc;
        color: #1e2421;
        font:
          14px/1.4 Inter-Regular,
          sans-serif;
        -webkit-font-smoothing: antialiased;
        text-rendering: geometricPrecision;
      }
      #app {
        position: relative;
        display: flex;
        width: 100%;
        height: 100%;
        overflow: clip;
      }
      #app * {
        scrollbar-width: none;
      }
      /* A phone keeps the layout of a covered screen. The web stack sets `display: none`, so a
         covered list would measure its rows as empty and render all of them. */
      #app [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      #app input,
      #app textarea {
        outline: none;
      }
      #controls details {
        position: fixed;
        z-index: 10;
        top: 0;
        left: 50%;
        translate: -50%;
        border-radius: 0 0 10px 10px;
        background: #f7eed8;
      }
      #controls summary {
        padding: 0 10px;
        color: #7a5a12;
        font: 10px/14px Inter-SemiBold;
        text-align: center;
        list-style: none;
        cursor: pointer;
      }
      #controls section {
        display: grid;
        gap: 8px;
        width: 230px;
        padding: 16px;
      }
      #controls h2,
      #controls p {
        margin: 4px 0 0;
      }
      #controls h2 {
        font: 16px Cairo-Bold;
      }
      #controls button {
        padding: 8px 12px;
        border: 1px solid #d9d4c7;
        border-radius: 10px;
        background: white;
        color: inherit;
        font: inherit;
        text-align: left;
        cursor: pointer;
      }
      #controls .mail {
        position: fixed;
        z-index: 11;
        top: 8px;
        left: 50%;
        translate: -50%;
        width: min(340px, 92vw);
        border: 0;
        border-radius: 16px;
        box-shadow: 0 4px 20px #0b171166;
        font-family: Inter-SemiBold;
      }
      #controls .mail small {
        display: block;
        overflow: hidden;
        color: #555b57;
        font-family: Inter-Regular;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
      @media (min-width: 760px) {
        body {
          gap: 40px;
        }
        #app {
          width: 390px;
          height: min(844px, 100% - 32px);
          border-radius: 28px;
          box-shadow: 0 12px 48px #0b171144;
        }
        #controls .mail {
          top: max(28px, 50% - 410px);
          left: calc(50% - 151px);
        }
        #controls details {
          position: static;
          translate: none;
          border-radius: 16px;
          background: #f5f2eb;
        }
        #controls summary {
          padding: 16px 16px 0;
          font-size: 14px;
          text-align: left;
        }
      }
    </style>
  </head>
  <body>
    <div id="app"></div>
    <div id="controls"></div>
    <script src="/maplibre/maplibre-gl.js"></script>
  </body>
</html>
