<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>$subject</title>
    <!-- The light colours are inline, because some mail clients remove style elements. -->
    <style>
      @media (prefers-color-scheme: dark) {
        body { background: #121317 !important; }
        .card { background: #1e2027 !important; color: #f2f3f7 !important; }
        .brand { color: #ff9450 !important; }
        .code { background: #33210f !important; }
        .note { color: #a3a8b8 !important; }
        .button { background: #ff9450 !important; color: #1f1205 !important; }
      }
    </style>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f5f5f7">
    <div
      class="card"
      style="max-width: 440px; margin: 0 auto; padding: 32px 24px; border-radius: 16px;
        background: #ffffff; color: #1f2437; font: 16px/1.5 Inter, -apple-system, 'Segoe UI', Arial, sans-serif">
      <p class="brand" style="margin: 0 0 24px; color: #c2410c; font-size: 18px; font-weight: 700">Shoredays</p>
      <h1 style="margin: 0 0 8px; font-size: 24px; line-height: 1.25">$subject</h1>
      <p style="margin: 0 0 20px">$instruction</p>
      <p
        class="code"
        style="margin: 0 0 8px; padding: 16px 8px; border-radius: 12px; background: #fff1e7;
          font: 700 24px/1.25 Menlo, Consolas, monospace; text-align: center; white-space: nowrap">
        $code
      </p>
      <p class="note" style="margin: 0 0 24px; color: #5f6478; font-size: 14px">
        It works once and lasts $minutes minutes.
      </p>
      <p style="margin: 0 0 12px">Reading this on your phone?</p>
      <a
        class="button"
        href="$link"
        style="display: block; padding: 14px; border-radius: 16px; background: #c2410c;
          color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">
        Open Shoredays
      </a>
      <p class="note" style="margin: 24px 0 0; color: #5f6478; font-size: 14px">$footnote</p>
    </div>
  </body>
</html>
