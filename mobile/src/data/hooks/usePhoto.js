import { useQuery } from '@tanstack/react-query';
import { useRider } from './useRider.js';

const KEEP_IN_MEMORY_MS = 10_000;

/** A query for the URI of an unsent `photoId`, or else of the server's `mediaKey`. With neither it is idle. */
export function usePhoto({ photoId, mediaKey, size = 'full', until }) {
  const { uploads, photoCache } = useRider();
  return useQuery({
    queryKey: photoId ? ['photo', photoId] : ['photo', mediaKey, size],
    queryFn: () => (photoId ? uploads.uriOf(photoId) : photoCache.uriOf(mediaKey, { size, until })),
    enabled: Boolean(photoId ?? mediaKey),
    staleTime: Infinity,
    gcTime: KEEP_IN_MEMORY_MS,
  });
}
