import express from 'express';
import helmet from 'helmet';
import { mountApi } from './middleware/api.js';
import { browserApp } from './middleware/browserApp.js';
import { refuseUnknownPath, renderErrors } from './middleware/errors.js';
import { mapFrame } from './middleware/mapFrame.js';
import { publicPages } from './middleware/publicPages.js';
import { logRequests } from './middleware/requestLog.js';
import { handlers } from './routes/index.js';

export function createApp(ctx, beforeApi) {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', ctx.config.trustedProxies);
  app.use(logRequests(ctx.log), helmet(), ...beforeApi);
  mountApi(app, ctx, handlers);
  app.use('/app', browserApp());
  app.use(publicPages(), mapFrame());
  app.get('/', (req, res) => res.redirect('/app/'));
  app.use(refuseUnknownPath, renderErrors(ctx.log));
  return app;
}
