<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <!-- Scripts come only from the app's own files, and no connection can leave the device. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' file: 'wasm-unsafe-eval'; worker-src blob:; connect-src data:; base-uri 'none'; form-action 'none'"
    />
    <script src="main.js"></script>
  </head>
  <body></body>
</html>
