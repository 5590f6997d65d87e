// $1 is the reader.
const SUMMARY = `e.id, e.requester_id, e.title, e.starts_at, e.region_code, e.start_place, e.length_m,
  e.status AS decision, e.reject_reason, e.cancelled_at,
  (SELECT display_name FROM users WHERE id = e.requester_id AND deleted_at IS NULL) AS organiser_name,
  (SELECT count(*) FROM event_members WHERE event_id = e.id) AS member_count,
  (SELECT known_warnings FROM event_members WHERE event_id = e.id AND user_id = $1) AS known_warnings`;

const isUpcoming = (region, now) =>
  `e.status = 'approved' AND e.cancelled_at IS NULL AND e.region_code = ${region} AND e.starts_at > ${now}`;

export const findEvent = (db, readerId, id) =>
  db.one(
    `SELECT ${SUMMARY}, e.pace_kmh, e.route_polyline, e.checkpoints, e.road_facts, e.poster_key
     FROM events e WHERE e.id = $2`,
    [readerId, id],
  );

const listWhere = (db, { readerId, after, limit }, condition, ...values) =>
  db.query(
    `SELECT ${SUMMARY} FROM events e
     WHERE ${condition} AND ($2::timestamptz IS NULL OR (e.starts_at, e.id) > ($2, $3::uuid))
     ORDER BY e.starts_at, e.id LIMIT $4`,
    [readerId, ...(after ?? [null, null]), limit, ...values],
  );

export const listUpcomingEvents = (db, paging, regionCode, now) =>
  listWhere(db, paging, isUpcoming('$5', '$6'), regionCode, now);

export const countUpcomingEvents = async (db, regionCode, now) =>
  (await db.one(`SELECT count(*) FROM events e WHERE ${isUpcoming('$1', '$2')}`, [regionCode, now])).count;

export const listReaderEvents = (db, paging, since) =>
  listWhere(
    db,
    paging,
    `e.starts_at > $5 AND e.id IN
       (SELECT event_id FROM event_members WHERE user_id = $1 UNION SELECT id FROM events WHERE requester_id = $1)`,
    since,
  );

export const listPendingEvents = (db, paging) =>
  listWhere(db, paging, `e.status = 'pending' AND e.cancelled_at IS NULL`);

/** Resolves to null if the id exists. */
export const insertEvent = (db, event) =>
  db.one(
    `INSERT INTO events (id, requester_id, title, starts_at, region_code, start_place, length_m, pace_kmh,
       route_polyline, checkpoints, road_facts, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10::text::jsonb, $11::text::jsonb, $12)
     ON CONFLICT (id) DO NOTHING RETURNING id`,
    [
      event.id,
      event.requesterId,
      event.title,
      event.startsAt,
      event.regionCode,
      event.startPlace,
      event.lengthM,
      event.paceKmh,
      event.routePolyline,
      JSON.stringify(event.checkpoints),
      JSON.stringify(event.roadFacts),
      event.createdAt,
    ],
  );

/** Resolves to null if the request no longer awaits a decision. */
export const decideEvent = (db, id, { status, reason }) =>
  db.one(
    `UPDATE events SET status = $2, reject_reason = $3
     WHERE id = $1 AND status = 'pending' AND cancelled_at IS NULL RETURNING id`,
    [id, status, status === 'rejected' ? reason : null],
  );

export const markEventCancelled = (db, id, now) =>
  db.query('UPDATE events SET cancelled_at = $2 WHERE id = $1 AND cancelled_at IS NULL', [id, now]);

/** Resolves to null if the event has that poster already. */
export const replacePosterKey = (db, id, key) =>
  db.one('UPDATE events SET poster_key = $2 WHERE id = $1 AND poster_key IS DISTINCT FROM $2 RETURNING id', [
    id,
    key,
  ]);

export const insertMember = (db, { eventId, userId, now, knownWarnings }) =>
  db.query(
    `INSERT INTO event_members (event_id, user_id, joined_at, known_warnings)
     VALUES ($1, $2, $3, $4::text::jsonb) ON CONFLICT DO NOTHING`,
    [eventId, userId, now, JSON.stringify(knownWarnings)],
  );

export const deleteMember = (db, eventId, userId) =>
  db.query('DELETE FROM event_members WHERE event_id = $1 AND user_id = $2', [eventId, userId]);
