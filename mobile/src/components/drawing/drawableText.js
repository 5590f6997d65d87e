// Inter draws a few emoji, but in outline and only in part.
const EMOJI = /(?![©®™↔-↙])\p{Extended_Pictographic}/u;
const JOINERS_AND_MARKS = /[\p{M}\p{Cf}]/gu;
// "Jakarta ➡️ Bogor" would lose its meaning with its emoji.
const ARROWS = { '➡': '→', '➔': '→', '➜': '→', '⬅': '←', '⬆': '↑', '⬇': '↓' };

/** Marks where something was left out, until the punctuation around it has been tidied. */
const GAP = '\uFFFC';
const EMPTIED_BRACKETS = /[([“] *\uFFFC[ \uFFFC]*[)\]”]/g;
const LOOSE_ENDS = /^\uFFFC[ \uFFFC,:|/·•–—-]*|[ ,:|/·•–—-]*\uFFFC$/g;
const GAP_AT_PUNCTUATION = /\uFFFC(?=[,.:;!?)\]”])|([([“])\uFFFC/g;

const joinGaps = (text) => text.replace(/ ?\uFFFC[ \uFFFC]*/g, GAP);

/** What a rider typed, in the characters for which `hasGlyph` holds. */
export function drawableText(typed, hasGlyph) {
  function spell(character) {
    if (/[ -~]/.test(character)) return character;
    if (ARROWS[character]) return ARROWS[character];
    if (EMOJI.test(character)) return GAP;
    // The second form turns the ornate letters of social media names, such as 𝓖𝓸𝔀𝓮𝓼, into plain ones.
    return [character, character.normalize('NFKC')].find((form) => [...form].every(hasGlyph)) ?? GAP;
  }

  const text = [...typed.normalize('NFC').replace(JOINERS_AND_MARKS, '').replace(/\s+/g, ' ')]
    .map(spell)
    .join('')
    .trim();
  if (!text.includes(GAP)) return text;
  if (!/[\p{L}\p{N}]/u.test(text)) return '';
  return joinGaps(text.replace(EMPTIED_BRACKETS, GAP))
    .replace(LOOSE_ENDS, '')
    .replace(GAP_AT_PUNCTUATION, '$1')
    .replaceAll(GAP, ' ');
}
