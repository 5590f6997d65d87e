import { i18n } from './index.js';

const WORDS = {
  turn: ({ direction, street }) => [i18n.t(`guidance.turn.${direction}`), street],
  hazard: ({ type, place }) => [i18n.t('guidance.hazard', { type: i18n.t(`hazard.type.${type}`) }), place],
  checkpoint: ({ name }) => [i18n.t('guidance.checkpoint'), name],
};
const statusWords = ({ kind }) => [i18n.t(`guidance.${kind}.title`), i18n.t(`guidance.${kind}.hint`)];

/** A cue or a status of guidance in the rider's language. A street without a name gives no `detail`. */
export function describeCue(cue) {
  const [title, detail] = (WORDS[cue.kind] ?? statusWords)(cue);
  return { title, detail };
}
