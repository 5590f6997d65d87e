import { crew } from './crew.js';
import { giant } from './giant.js';
import { pace } from './pace.js';
import { photo } from './photo.js';
import { print } from './print.js';
import { receipt } from './receipt.js';
import { sticker } from './sticker.js';
import { streets } from './streets.js';
import { tiles } from './tiles.js';

/** In the order of the editor. Each has its name under `cards.layout` in the texts. */
export const LAYOUTS = { giant, print, streets, photo, tiles, sticker, receipt, pace, crew };

export const PHOTO_LAYOUTS = ['photo', 'giant', 'receipt'];
