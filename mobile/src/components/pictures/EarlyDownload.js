import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { downloadSkia } from '../../device/skia.js';

/** A ride may end where there is no signal, so what draws its card is fetched on the way. SOS comes first. */
export function EarlyDownload() {
  const isDue = useSelector(
    ({ recording, connection, sos }) => recording.status !== 'idle' && connection.isOnline && !sos.open,
  );
  useEffect(() => {
    // The editor tries again, and says so if it fails.
    if (isDue) downloadSkia().catch(() => {});
  }, [isDue]);
  return null;
}
