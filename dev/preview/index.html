<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Thudlog</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"><pre id="build-status">Building the bundle…</pre></div>
    <script>
      // Metro answers a failed build with a JSON body that describes the error.
      async function showBuildError(bundleUrl) {
        const body = await (await fetch(bundleUrl)).json();
        const message = body.message.replace(/\x1b\[\d+m/g, '');
        document.getElementById('build-status').textContent = message;
        reportError(new Error(message));
      }
    </script>
    <script
      defer
      src="/dev/index.bundle?platform=web&dev=true&minify=false&lazy=false"
      onerror="showBuildError(this.src)"></script>
  </body>
</html>
