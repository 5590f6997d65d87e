import { chromium } from 'playwright-core';
import { findChromium } from '../../../scripts/lib/chromium.js';

export const launchBrowser = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-quic', '--disable-background-networking', '--enable-unsafe-swiftshader'],
  });
