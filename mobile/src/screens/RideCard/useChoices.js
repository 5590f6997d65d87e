import { useCallback, useEffect, useState } from 'react';
import { z } from 'zod';
import { SIZES } from '../../components/drawing/createKit.js';
import { LAYOUTS } from '../../components/rideCard/layouts/index.js';
import { useRider } from '../../data/hooks/useRider.js';
import { reportFault } from '../../lib/reportFault.js';
import { CARD_PALETTES } from '../../theme/cardPalettes.js';

const KEY = 'cardChoices';

const nameIn = (table) => z.enum(Object.keys(table)).catch(Object.keys(table)[0]);

const rememberedChoices = z.object({
  layout: nameIn(LAYOUTS),
  palette: nameIn(CARD_PALETTES),
  size: nameIn(SIZES),
  showsSpeed: z.boolean().catch(true),
  showsDate: z.boolean().catch(true),
  isMonochrome: z.boolean().catch(false),
});

/** `[choices, choose(changes)]`, carried from one card to the next. They are null until they have been read. */
export function useChoices() {
  const { storage } = useRider();
  const [choices, setChoices] = useState(null);
  useEffect(() => {
    storage
      .read(KEY)
      .catch(reportFault)
      .then((stored) => setChoices(rememberedChoices.parse({ ...stored })));
  }, [storage]);
  useEffect(() => {
    if (choices) storage.write({ [KEY]: choices }).catch(reportFault);
  }, [storage, choices]);
  const choose = useCallback((changes) => setChoices((current) => ({ ...current, ...changes })), []);
  return [choices, choose];
}
