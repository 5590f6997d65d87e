import { readFileSync } from 'node:fs';
import { FRAME_PATH, FRAME_SANDBOX } from '@cyclist-safety/shared/map/frameLink';
import express from 'express';

const PAGE = readFileSync(new URL('mapFrame.html', import.meta.url));

/**
 * The page in which Yandex's script runs. The sandbox is a header too, so that the page has no origin, and so
 * no reach into our storage, even when it is opened by itself.
 */
export const mapFrame = () =>
  express.Router().get(FRAME_PATH, (req, res) =>
    res
      .set({
        'Content-Security-Policy': `sandbox ${FRAME_SANDBOX}; frame-ancestors 'self'`,
        'Referrer-Policy': 'origin',
      })
      .type('html')
      .send(PAGE),
  );
