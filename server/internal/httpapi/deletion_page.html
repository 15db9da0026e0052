<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your account · Fretless</title>
    <style>
      :root {
        color-scheme: light dark;
        --header: #3d6874;
        --background: #fafdfd;
        --card: #ffffff;
        --panel: #e5f6fc;
        --border: #c7ddde;
        --text: #134449;
        --muted: #4a5d5f;
        --link: #006386;
        --button: #3d6874;
        --button-text: #ffffff;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --header: #1f4049;
          --background: #0f2226;
          --card: #183238;
          --panel: #20424a;
          --border: #2f5059;
          --text: #eef9fa;
          --muted: #acc3c5;
          --link: #99dbf2;
          --button: #99dbf2;
          --button-text: #0f2226;
        }
      }
      * {
        box-sizing: border-box;
      }
      body {
        margin: 0;
        background: var(--background);
        color: var(--text);
        font:
          1rem/1.5 "Source Sans 3",
          system-ui,
          sans-serif;
        overflow-wrap: anywhere;
      }
      header {
        background: var(--header);
        color: #ffffff;
        border-radius: 0 0 20px 20px;
      }
      header div,
      main {
        max-width: 32rem;
        margin: 0 auto;
        padding: 24px 16px;
      }
      h1,
      h2,
      p {
        margin: 0;
      }
      h1 {
        font-size: 1.625rem;
        line-height: 1.25;
      }
      h2 {
        font-size: 1.25rem;
      }
      main,
      section,
      form {
        display: grid;
        gap: 12px;
      }
      section {
        padding: 16px;
        border: 1px solid var(--border);
        border-radius: 20px;
        background: var(--card);
      }
      .policy {
        border: 0;
        background: var(--panel);
      }
      .help {
        border: 0;
        background: #fcf0d3;
        color: #4a3606;
      }
      .error {
        padding: 12px 16px;
        border-radius: 16px;
        background: #f9dcd7;
        color: #5a2017;
      }
      .muted {
        color: var(--muted);
      }
      a {
        color: inherit;
        font-weight: 600;
      }
      label {
        font-weight: 600;
      }
      input,
      button {
        width: 100%;
        min-height: 52px;
        padding: 0 16px;
        font: inherit;
      }
      input {
        margin-top: 4px;
        border: 1px solid #799092;
        border-radius: 16px;
        background: var(--card);
        color: var(--text);
        font-weight: 400;
      }
      button {
        border: 0;
        border-radius: 20px;
        background: var(--button);
        color: var(--button-text);
        font-weight: 600;
        cursor: pointer;
      }
      button:active {
        opacity: 0.8;
      }
      button.secondary {
        background: none;
        color: var(--link);
      }
    </style>
  </head>
  <body>
    <header>
      <div>
        <p>Fretless</p>
        <h1>Delete your account</h1>
      </div>
    </header>
    <main>
      {{if eq .Step "done"}}
      <section role="status">
        <h2>Your account has been deleted</h2>
        <p>Any phone that was signed in is cleared the next time the app opens with a connection.</p>
      </section>
      {{else}}
      <section class="policy">
        <h2>What happens</h2>
        <p>Your account and everything you saved are deleted straight away. This can't be undone.</p>
        <p>
          Any open chat ends. {{.Service.Name}} keeps each chat for {{.Service.TranscriptRetentionDays}} days after it
          ends, no longer linked to your account, and then deletes it.
        </p>
        <p>Want a copy first? In the app, open Settings and choose Export my data.</p>
      </section>
      <section>
        {{with .Error}}
        <p class="error" role="alert">{{.}}</p>
        {{end}}
        <form method="post">
          <input type="hidden" name="step" value="{{.Step}}" />
          {{if eq .Step "email"}}
          <label>
            E-mail address
            <input name="email" type="email" autocomplete="email" value="{{.Email}}" required />
          </label>
          <button>Send me a code</button>
          {{else}}
          <input type="hidden" name="email" value="{{.Email}}" />
          <p class="muted">If {{.Email}} has an account, a code is on its way. It works for 10 minutes.</p>
          <label>
            Six-digit code
            <input name="code" inputmode="numeric" autocomplete="one-time-code" value="{{.Code}}" required />
          </label>
          {{if eq .Step "two_step"}}
          <label>Password <input name="password" type="password" autocomplete="current-password" /></label>
          <label>Or your recovery code <input name="recovery_code" autocomplete="off" spellcheck="false" /></label>
          {{end}}
          <button>Delete my account</button>
          {{end}}
        </form>
        {{if ne .Step "email"}}
        <form method="post">
          <input type="hidden" name="email" value="{{.Email}}" />
          <button class="secondary">Send a new code</button>
        </form>
        {{end}}
      </section>
      {{end}}
      <section class="help">
        <p>
          <strong>Need help now?</strong> Call {{.Service.Name}} on {{.Service.PhoneNumber}}, or find a helpline at
          <a href="https://findahelpline.com">findahelpline.com</a>. In danger, call your local emergency number.
        </p>
      </section>
    </main>
  </body>
</html>
