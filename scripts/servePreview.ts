/** Serves the exported browser preview on the loopback port given as the first argument. */
import { createServer } from 'node:http';
import serveFiles from 'serve-handler';

const port = Number(process.argv[2]);

createServer((request, response) =>
  serveFiles(request, response, { public: 'dev/dist' }),
).listen(port, '127.0.0.1');
