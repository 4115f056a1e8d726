<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Lissom</title>
    <link rel="icon" href="icon.svg" />
    <script defer src="main.js"></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#faf8f4, #121817);
        font-family: Figtree-Regular, sans-serif;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout, as on a phone, or its list would lose its place. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      .banner {
        position: fixed;
        inset: 8px 8px auto;
        z-index: 10000;
        padding: 14px 16px;
        border: 0;
        border-radius: 18px;
        background: #1e2827;
        color: #fff;
        font: inherit;
        text-align: left;
        white-space: pre-line;
      }

      .workbench {
        display: flex;
        flex: 1;
        flex-wrap: wrap;
        overflow: auto;
        gap: 40px;
        align-items: center;
        justify-content: center;
        background: light-dark(#dcd7cd, #0a0e0d);
      }
      .workbench iframe {
        flex: none;
        max-height: calc(100vh - 48px);
        border: 10px solid #26302f;
        border-radius: 44px;
      }
      .workbench aside {
        width: 340px;
        max-height: calc(100vh - 48px);
        overflow: auto;
        font-size: 14px;
      }
      .workbench h1 {
        margin: 0 0 8px;
        font: 22px Figtree-Bold;
      }
      .workbench fieldset {
        display: grid;
        gap: 6px;
        margin: 0 0 10px;
        border: 1px solid #848c89;
        border-radius: 12px;
      }
      .workbench legend {
        padding: 0 6px;
        font-family: Figtree-SemiBold;
      }
      .workbench label {
        display: flex;
        gap: 12px;
        align-items: center;
        justify-content: space-between;
      }
      .workbench ol {
        margin: 0;
        padding: 0;
        list-style: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
