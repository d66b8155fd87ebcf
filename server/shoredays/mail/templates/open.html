<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Open Shoredays</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #ffffff;
        --text: #1f2437;
        --muted: #5f6478;
        --accent: #c2410c;
        --on-accent: #ffffff;
        --accent-tint: #fff1e7;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #121317;
          --text: #f2f3f7;
          --muted: #a3a8b8;
          --accent: #ff9450;
          --on-accent: #1f1205;
          --accent-tint: #33210f;
        }
      }
      body {
        max-width: 400px;
        margin: 0 auto;
        padding: 12vh 24px 24px;
        background: var(--background);
        color: var(--text);
        font: 16px/1.5 Inter, system-ui, sans-serif;
      }
      header {
        margin-bottom: 32px;
        color: var(--accent);
        font-size: 20px;
        font-weight: 700;
      }
      h1 {
        margin: 0 0 8px;
        font-size: 26px;
        line-height: 1.25;
      }
      p {
        margin: 0 0 16px;
        color: var(--muted);
      }
      a,
      code {
        display: block;
        padding: 14px 8px;
        border-radius: 16px;
        text-align: center;
      }
      a {
        margin: 24px 0 32px;
        background: var(--accent);
        color: var(--on-accent);
        font-weight: 600;
        text-decoration: none;
      }
      code {
        background: var(--accent-tint);
        font: 700 24px/1.25 Menlo, Consolas, monospace;
        user-select: all;
      }
    </style>
    <script src="open.js" defer></script>
  </head>
  <body>
    <header>Shoredays</header>
    <main>
      <section id="valid-link" hidden>
        <h1 id="heading"></h1>
        <p>Tap the button on the phone that has Shoredays.</p>
        <a id="app-link">Open Shoredays</a>
        <p>On a computer? Type this code into the app instead.</p>
        <code id="code"></code>
      </section>
      <section id="invalid-link" hidden>
        <h1>This link is incomplete</h1>
        <p>Open Shoredays on your phone and type the code from the e-mail.</p>
      </section>
      <noscript><p>Open Shoredays on your phone and type the code from the e-mail.</p></noscript>
    </main>
  </body>
</html>
