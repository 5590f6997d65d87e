import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';

const BUILD_DIR = fileURLToPath(new URL('../../web/dist', import.meta.url));

/** Each link's path, and its folder in `web/src/pages/`. */
const PAGES = { '/l/:slug': 'live', '/r/:slug': 'route', '/e/:id': 'event' };

/** The pages that open with no app or sign-in. Their HTML holds no data: each page reads its own from the API. */
export function publicPages() {
  const router = express.Router();
  const policy = helmet.contentSecurityPolicy({ directives: { upgradeInsecureRequests: null } });
  router.use(
    '/assets',
    compression(),
    express.static(`${BUILD_DIR}/assets`, { immutable: true, maxAge: '1y' }),
  );
  for (const [path, name] of Object.entries(PAGES)) {
    router.get(path, policy, (req, res) =>
      res.sendFile(`${name}/index.html`, {
        root: BUILD_DIR,
        headers: {
          'Cache-Control': 'no-store',
          'Referrer-Policy': 'no-referrer',
          'X-Robots-Tag': 'noindex, nofollow',
        },
      }),
    );
  }
  return router;
}
