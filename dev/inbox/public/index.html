<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Relevo inbox</title>
    <link rel="icon" href="/mark.svg" />
    <link rel="stylesheet" href="/page.css" />
    <script type="module" src="/page.js"></script>
  </head>
  <body>
    <header>
      <img src="/mark.svg" alt="" width="44" height="44" />
      <div>
        <h1>Relevo inbox</h1>
        <p>Every e-mail, text and push message. None leaves this computer.</p>
      </div>
      <a href="/app" target="_blank">Open the app</a>
    </header>
    <main>
      <section aria-label="Messages">
        <form id="filters">
          <label class="chip"><input type="radio" name="channel" value="" checked />All</label>
          <label class="chip"><input type="radio" name="channel" value="email" />E-mail</label>
          <label class="chip"><input type="radio" name="channel" value="sms" />SMS</label>
          <label class="chip"><input type="radio" name="channel" value="push" />Push</label>
        </form>
        <div id="empty-state" class="card" hidden>
          <h2>No messages yet</h2>
          <p>Ask for a sign-in code in the app, and it appears here at once.</p>
        </div>
        <ol id="messages"></ol>
      </section>
      <aside class="card">
        <h2>Test logins</h2>
        <ul id="logins"></ul>
        <p>Scripts can read the messages as JSON at <a href="/messages">/messages</a>.</p>
      </aside>
    </main>

    <template id="message-template">
      <li class="card">
        <div class="message-header">
          <span class="channel"></span>
          <span class="recipient"></span>
          <time></time>
        </div>
        <h2 class="title"></h2>
        <p class="body"></p>
        <div class="code-row">
          <strong class="code"></strong>
          <button type="button">Copy</button>
        </div>
        <a target="_blank">Open in the app</a>
      </li>
    </template>
    <template id="login-template">
      <li>
        <div>
          <strong></strong>
          <p></p>
        </div>
        <button type="button">Copy</button>
      </li>
    </template>
  </body>
</html>
