<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Open Milktrail</title>
    <style nonce="{{ nonce }}">
      :root {
        color-scheme: light dark;
        --background: #f6f5f0;
        --text: #1b211c;
        --text-muted: #5c655d;
        --primary: #27703f;
        --on-primary: #ffffff;
        --primary-soft: #e2f2e4;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0e120f;
          --text: #e4e2d7;
          --text-muted: #a0a79d;
          --primary: #8cc79b;
          --on-primary: #0f2416;
          --primary-soft: #1e3224;
        }
      }
      body {
        display: grid;
        place-items: center;
        min-height: 100svh;
        margin: 0;
        background: var(--background);
        color: var(--text);
        font:
          1rem/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      main {
        max-width: 21rem;
        padding: 24px;
      }
      svg {
        width: 168px;
        padding: 16px;
        border-radius: 50%;
        background: var(--primary-soft);
      }
      h1 {
        margin: 20px 0 8px;
        font-size: 1.75rem;
        line-height: 1.2;
      }
      p {
        margin: 0;
        color: var(--text-muted);
      }
      a {
        display: block;
        margin: 28px 0 20px;
        padding: 14px;
        border-radius: 999px;
        background: var(--primary);
        color: var(--on-primary);
        font-weight: 600;
        text-decoration: none;
      }
      a:active {
        opacity: 0.8;
      }
      .hint {
        font-size: 0.8125rem;
      }
    </style>
  </head>
  <body>
    <main>
      <div aria-hidden="true">{% include "accounts/mascot.svg" %}</div>
      <section id="ready" hidden>
        <h1>Almost there</h1>
        <p>Finish in the Milktrail app.</p>
        <a id="open" data-app-link-url="{{ app_link_url }}">Open Milktrail</a>
        <p class="hint">
          Nothing happening? Open the email on the phone that has Milktrail. The link works once,
          for {{ lifetime_minutes }} minutes.
        </p>
      </section>
      <section id="incomplete" hidden>
        <h1>This link is incomplete</h1>
        <p>Tap the link in the email again, or ask for a new one in Milktrail.</p>
      </section>
      <noscript><p>Turn on JavaScript in your browser to open Milktrail.</p></noscript>
    </main>
    <script nonce="{{ nonce }}">
      const code = new URLSearchParams(location.hash.slice(1)).get('code');
      document.getElementById(code ? 'ready' : 'incomplete').hidden = false;
      if (code) {
        const link = document.getElementById('open');
        link.href = `${link.dataset.appLinkUrl}?${new URLSearchParams({ code })}`;
        location.assign(link.href);
      }
    </script>
  </body>
</html>
