/** Names a warning across compilations. A hazard keeps its name when others come and go. */
export const keyOfWarning = ({ code, hazardId, atKm }) =>
  `${code}:${code === 'hazard' ? hazardId : (atKm ?? '')}`;

/** Marks the warnings that are not among `knownKeys` as `isNew`, and counts the known hazards that have gone. */
export function compareWarnings(warnings, knownKeys) {
  const known = new Set(knownKeys);
  const current = new Set(warnings.map(keyOfWarning));
  return {
    warnings: warnings.map((warning) => ({ ...warning, isNew: !known.has(keyOfWarning(warning)) })),
    clearedHazardCount: knownKeys.filter((key) => key.startsWith('hazard:') && !current.has(key)).length,
  };
}
