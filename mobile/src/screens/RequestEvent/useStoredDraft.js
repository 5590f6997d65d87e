import { decodePolyline, encodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { useCallback, useEffect, useState } from 'react';
import { useRider } from '../../data/hooks/useRider.js';
import { newId } from '../../lib/newId.js';
import { reportFault } from '../../lib/reportFault.js';

const KEY = 'eventDraft';

// As points, the legs of a long route would outgrow one stored value.
const withLegs = (marks, convert) => marks.map((mark) => ({ ...mark, leg: mark.leg && convert(mark.leg) }));

const open = (stored) => ({ ...stored, id: newId(), marks: withLegs(stored?.marks ?? [], decodePolyline) });

/**
 * The rider's one unsent request. `draft` is `{id, marks, values?}` as it was found, and null until it has been
 * read. `keep` takes `{marks, values}`, or null when there is nothing to keep.
 */
export function useStoredDraft() {
  const { storage } = useRider();
  const [draft, setDraft] = useState(null);
  useEffect(() => {
    storage.read(KEY).catch(reportFault).then(open).then(setDraft);
  }, [storage]);

  const keep = useCallback(
    (content) =>
      (content
        ? storage.write({ [KEY]: { ...content, marks: withLegs(content.marks, encodePolyline) } })
        : storage.remove([KEY])
      ).catch(reportFault),
    [storage],
  );
  return { draft, keep, startOver: () => setDraft(open(null)) };
}
