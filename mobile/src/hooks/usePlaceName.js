import { useEffect, useState } from 'react';
import { places } from '../device/places.js';

/** The nearest place from the phone's own table, or null while there is none for this very position. */
export function usePlaceName({ lat, lng }) {
  const [found, setFound] = useState(null);
  useEffect(() => {
    if (lat !== null) places.nearestName({ lat, lng }).then((name) => setFound({ lat, lng, name }));
  }, [lat, lng]);
  return found?.lat === lat && found.lng === lng ? found.name : null;
}
