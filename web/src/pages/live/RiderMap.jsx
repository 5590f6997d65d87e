import { STALE_AFTER_MS } from '@cyclist-safety/shared/constants/live';
import { useMemo, useState } from 'react';
import { PageMap } from '../../map/PageMap.jsx';

const MAP_SPAN_M = 1500;
const TRAIL_POINTS = 120;

/** The positions seen since the page opened, which show the rider's direction. A silence starts it afresh. */
function useTrail({ lat, lng, at }) {
  const [trail, setTrail] = useState([{ lat, lng, at }]);
  const last = trail[trail.length - 1];
  if (last.at !== at || last.lat !== lat || last.lng !== lng) {
    const isUnbroken = Date.parse(at) - Date.parse(last.at) < STALE_AFTER_MS;
    setTrail([...(isUnbroken ? trail.slice(1 - TRAIL_POINTS) : []), { lat, lng, at }]);
  }
  return trail;
}

export function RiderMap({ position, label, color }) {
  const trail = useTrail(position);
  const drawing = useMemo(() => {
    const center = trail[trail.length - 1];
    return {
      center,
      pins: [{ ...center, id: 'rider', shape: 'position', color }],
      lines: trail.length > 1 ? [{ id: 'trail', points: trail, color, width: 3 }] : [],
    };
  }, [trail, color]);
  return <PageMap label={label} spanM={MAP_SPAN_M} {...drawing} />;
}
