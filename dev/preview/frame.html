<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Shiftline preview</title>
    <link rel="icon" href="data:," />
    <style>
      /* {{fontFaces}} */
      body {
        display: flex;
        justify-content: center;
        align-items: flex-start;
        gap: 32px;
        margin: 0;
        padding: 24px;
        background: #dbe2ec;
        color: #0f172a;
        font:
          14px 'Inter-Regular',
          sans-serif;
      }
      iframe {
        position: sticky;
        top: 24px;
        flex: none;
        width: 390px;
        height: min(844px, calc(100vh - 64px));
        border: 8px solid #0f172a;
        border-radius: 48px;
        background: #020617;
      }
      #controls {
        display: grid;
        gap: 16px;
        grid-template-columns: 400px;
      }
      section {
        display: grid;
        gap: 12px;
        padding: 16px;
        border-radius: 16px;
        background: #fff;
      }
      h2 {
        margin: 0;
        font: 16px 'Inter-Bold';
      }
      label {
        display: flex;
        justify-content: space-between;
        align-items: center;
        gap: 12px;
      }
      button,
      select,
      input {
        padding: 6px 10px;
        border: 1px solid #cbd5e1;
        border-radius: 10px;
        background: #f8fafc;
        font: inherit;
      }
      td {
        padding: 2px 12px 2px 0;
      }
      .row {
        display: flex;
        justify-content: space-between;
        align-items: center;
        gap: 12px;
      }
      .printouts {
        display: flex;
        align-items: flex-start;
        gap: 12px;
        max-height: 480px;
        overflow: auto;
        padding: 12px;
        border-radius: 10px;
        background: #e2e8f0;
        color: #475569;
      }
      .printouts > * {
        flex: none;
        box-sizing: border-box;
        width: 300px;
        margin: 0;
        padding: 8px;
        background: #fff;
        white-space: pre-wrap;
      }
      .printouts > object {
        height: 420px;
      }
    </style>
  </head>
  <body>
    <iframe src="/app" title="Shiftline"></iframe>
    <aside id="controls"></aside>
  </body>
</html>
