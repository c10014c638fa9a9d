<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Kvinta</title>
    <link rel="icon" href="./logo.svg" />
    <link rel="stylesheet" href="./style.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <main>
      <form id="form">
        <img src="./logo.svg" alt="Kvinta" />
        <h1 data-string="title"></h1>
        <p data-string="hint"></p>
        <div class="id-field">
          <input id="id-input" autocapitalize="characters" autocomplete="off" spellcheck="false" />
          <div id="id-cells" aria-hidden="true"></div>
        </div>
        <p id="message" role="alert"></p>
        <nav id="languages"></nav>
      </form>
      <div id="display" hidden>
        <div id="slide" data-testid="slide" aria-live="polite"></div>
      </div>
    </main>
  </body>
</html>
