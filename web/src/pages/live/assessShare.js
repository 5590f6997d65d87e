import {
  NO_CONTACT_AFTER_MS,
  SHARE_LIFETIME_MS,
  STALE_AFTER_MS,
} from '@cyclist-safety/shared/constants/live';

function newestPosition({ lastLat, lastLng, lastAt, accuracyM, place, sos }) {
  const shared = lastAt && { lat: lastLat, lng: lastLng, at: lastAt, accuracyM, place };
  const alerted = sos?.lat != null && { ...sos, at: sos.fixAt ?? sos.createdAt };
  return (alerted && !(shared?.at >= alerted.at) ? alerted : shared) || null;
}

/**
 * What the page says at the server's time `now`. `silence` is `{kind, since}`, of kind `noContact` when the
 * phone has sent nothing and `noFix` when it is connected but has no new position.
 */
export function assessShare(view, now) {
  const position = newestPosition(view);
  const fixTime = position ? Date.parse(position.at) : Date.parse(view.expiresAt) - SHARE_LIFETIME_MS;
  const heardTime = Math.max(
    fixTime,
    ...[view.heardAt, view.sos?.createdAt, view.sos?.resolvedAt].filter(Boolean).map(Date.parse),
  );
  // Silence is judged as of the last view, since a viewer's own lost connection says nothing about the rider.
  const viewTime = Date.parse(view.now);
  const isConnected = viewTime - heardTime < STALE_AFTER_MS;
  const silence =
    isConnected || !position ? { kind: 'noFix', since: fixTime } : { kind: 'noContact', since: heardTime };
  return {
    position,
    ageSec: Math.max(0, now - fixTime) / 1000,
    isFresh: Boolean(position) && now - fixTime < STALE_AFTER_MS,
    silence: viewTime - fixTime >= NO_CONTACT_AFTER_MS ? silence : null,
  };
}
