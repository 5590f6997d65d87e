import { isPrecise } from '@cyclist-safety/shared/calc/fix';
import { staleFixAgeMs } from '@cyclist-safety/shared/calc/sosPosition';
import { SECOND_MS } from '@cyclist-safety/shared/constants/time';
import { formatFor } from '@cyclist-safety/shared/text/format';
import { formatPosition } from '@cyclist-safety/shared/text/sosMessage';
import { i18n } from '../../i18n/index.js';

/** What the rider reads out. It names an old or rough position as such, or help would be sent to the wrong place. */
export function wordScript(event, { place, name, language }) {
  const t = i18n.getFixedT(language);
  const format = formatFor(language);
  const staleMs = staleFixAgeMs(event);

  function opening() {
    if (event.lat === null) return t('sos.script.unavailable');
    if (staleMs === 0) return place ? t('sos.script.at', { place }) : t('sos.script.here');
    const age = format.duration(staleMs / SECOND_MS);
    return place ? t('sos.script.wasAt', { place, age }) : t('sos.script.wasHere', { age });
  }

  return [
    opening(),
    event.lat !== null &&
      t(staleMs > 0 ? 'sos.script.oldCoordinates' : 'sos.script.coordinates', {
        position: formatPosition(event),
      }),
    !isPrecise(event) && t('sos.script.rough', { distance: format.distance(event.accuracyM) }),
    name && t('sos.script.name', { name }),
  ]
    .filter(Boolean)
    .join(' ');
}
