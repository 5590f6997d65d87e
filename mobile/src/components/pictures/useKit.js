import { useQuery } from '@tanstack/react-query';
import { loadSkia } from '../../device/skia.js';
import { createKit } from '../drawing/createKit.js';

// It outlives the query cache, which is emptied at sign-out.
let kit;

async function openKit() {
  kit ??= createKit(await loadSkia());
  return kit;
}

/** The query of the drawing kit. Skia and the fonts are loaded by the first screen that asks. */
export const useKit = () => useQuery({ queryKey: ['drawingKit'], queryFn: openKit, staleTime: Infinity });
