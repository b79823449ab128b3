import { createServer, type Server } from 'node:http';
import serveFiles from 'serve-handler';

/** Serves what `npm run export:preview` wrote, on a loopback `port`. */
export function startPreviewServer(port: number): Server {
  const server = createServer((request, response) =>
    serveFiles(request, response, { public: 'dev/dist' }),
  );
  return server.listen(port, '127.0.0.1');
}
