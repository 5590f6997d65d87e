let loading = null;

export function loadPlaceTable() {
  loading ??= fetch('/app/generated/places.json', { priority: 'low' })
    .then((response) => response.json())
    .catch((error) => {
      loading = null;
      throw error;
    });
  return loading;
}

/** A browser has no copy of its own, and may be offline by the time of an SOS. */
export const fetchPlaceTableAhead = () => void loadPlaceTable().catch(() => {});
