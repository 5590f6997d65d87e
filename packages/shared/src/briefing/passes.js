/** Places on a route, each once for every time that it is passed, in riding order. */
export const everyPass = (places) =>
  places
    .flatMap((place) => [place, ...(place.laterPasses ?? []).map((pass) => ({ ...place, ...pass }))])
    .sort((a, b) => a.atKm - b.atKm);
