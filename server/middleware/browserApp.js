import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';

const BUILD_DIR = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

/** The phone app's browser build, to be mounted at `/app`. */
export function browserApp() {
  const policy = helmet.contentSecurityPolicy({
    directives: {
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      connectSrc: ["'self'", 'blob:', 'data:'],
      imgSrc: ["'self'", 'blob:', 'data:'],
      upgradeInsecureRequests: null,
    },
  });
  return express
    .Router()
    .use(policy, compression(), express.static(BUILD_DIR))
    .get(/^[^.]*$/, (req, res) => res.sendFile('index.html', { root: BUILD_DIR }));
}
