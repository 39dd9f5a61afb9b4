<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bora simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="styles.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <header>
      <div>
        <h1>Bora simulator</h1>
        <p id="summary">Connecting…</p>
      </div>
      <button id="reset">Reset everything</button>
    </header>
    <p id="error" role="alert"></p>

    <main class="grid">
      <section>
        <h2>Service</h2>
        <label class="row">Night: the metro is closed <input id="night" type="checkbox" /></label>
        <label class="row">Take the feed down <input id="feed-down" type="checkbox" /></label>
        <label class="row">Reject pushes <input id="push-rejection" type="checkbox" /></label>
      </section>
      <section>
        <h2>Replay a recording</h2>
        <p>A saved reply of /tempoEspera/Estacao/todos, shifted to now and counted down.</p>
        <input id="recording" type="file" accept=".json" aria-label="Recorded reply" />
        <button id="stop-replay" hidden>Stop replay</button>
      </section>
      <section>
        <h2>Latest pushes</h2>
        <p id="no-pushes">None yet. Set an alert in the app.</p>
        <ul id="pushes"></ul>
      </section>
      <section class="wide">
        <h2>Lines</h2>
        <ul id="lines" class="grid wide"></ul>
      </section>
      <section id="trains" class="wide">
        <header>
          <h2>Next trains</h2>
          <select id="station" aria-label="Station"></select>
          <span id="station-controls"></span>
        </header>
        <div id="directions" class="grid wide"></div>
      </section>
    </main>
  </body>
</html>
