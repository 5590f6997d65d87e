import { boundsOf, outlineOf } from '@cyclist-safety/shared/calc/geometry';

const toBox = ([west, south, east, north]) => `(${west},${south}),(${east},${north})`;
const geometryParams = (geometry) => [JSON.stringify(geometry), toBox(boundsOf(outlineOf(geometry)))];

/** Reads the hazards in `source`. What a reporter wrote goes as soon as they ask for deletion. */
const readFrom = (source) => `
  SELECT hazard.id, reporter.id AS reporter_id, reporter.display_name AS reporter_name, type, geometry, status,
    reject_reason, hazard.region_code, place, hazard.created_at, reviewed_at,
    CASE WHEN reporter.id IS NULL THEN '' ELSE note END AS note,
    CASE WHEN reporter.id IS NOT NULL THEN photo_key END AS photo_key
  FROM ${source} AS hazard
  LEFT JOIN users AS reporter ON reporter.id = hazard.reporter_id AND reporter.deleted_at IS NULL`;

// These take the cursor's time and id as `$1` and `$2`, and the number of rows as `$3`.
const NEWEST_FIRST = `($1::timestamptz IS NULL OR (created_at, id) < ($1, $2::uuid))
  ORDER BY created_at DESC, id DESC LIMIT $3`;
const readNewest = (selection) =>
  `${readFrom(`(${selection})`)} ORDER BY hazard.created_at DESC, hazard.id DESC LIMIT $3`;
const pageParams = ({ after, limit }) => [...(after ?? [null, null]), limit + 1];

export const findHazard = (db, id) => db.one(`${readFrom('hazards')} WHERE hazard.id = $1`, [id]);

/** Resolves to null if the id exists. */
export const insertHazard = (
  db,
  { id, reporterId, type, geometry, note, photoKey, regionCode, place, createdAt },
) =>
  db.one(
    `INSERT INTO hazards (geometry, bounds, id, reporter_id, type, note, photo_key, region_code, place, created_at)
     VALUES ($1::text::json, $2::text::box, $3, $4, $5, $6, $7, $8, $9, $10) ON CONFLICT DO NOTHING RETURNING id`,
    [
      ...geometryParams(geometry),
      id,
      reporterId,
      type,
      note ?? '',
      photoKey ?? null,
      regionCode,
      place,
      createdAt,
    ],
  );

/** Approved hazards and the viewer's pending and rejected ones, in `bbox` or else in the region. */
export function listVisibleHazards(db, viewerId, { bbox, regionCode, type = null, ...page }) {
  const wanted = `${bbox ? 'bounds && $4::text::box' : 'region_code = $4'} AND ($5::text IS NULL OR type = $5)
    AND ${NEWEST_FIRST}`;
  return db.query(
    readNewest(`(SELECT * FROM hazards WHERE status = 'approved' AND ${wanted})
      UNION ALL (SELECT * FROM hazards WHERE reporter_id = $6 AND status IN ('pending', 'rejected') AND ${wanted})`),
    [...pageParams(page), bbox ? toBox(bbox) : regionCode, type, viewerId],
  );
}

export const listReportsBy = (db, reporterId, page) =>
  db.query(readNewest(`SELECT * FROM hazards WHERE reporter_id = $4 AND ${NEWEST_FIRST}`), [
    ...pageParams(page),
    reporterId,
  ]);

export const listPendingHazards = (db, page) =>
  db.query(
    `${readFrom('hazards')} WHERE status = 'pending' AND reporter.id IS NOT NULL
       AND ($1::timestamptz IS NULL OR (hazard.created_at, hazard.id) > ($1, $2::uuid))
     ORDER BY hazard.created_at, hazard.id LIMIT $3`,
    pageParams(page),
  );

export const countApprovedByType = (db, regionCode) =>
  db.query(
    "SELECT type, count(*) FROM hazards WHERE status = 'approved' AND region_code = $1 GROUP BY type",
    [regionCode],
  );

/** Resolves to null unless the report was still pending. */
export const decideHazard = (db, { id, status, rejectReason, geometry, regionCode, place, reviewedAt }) =>
  db.one(
    `UPDATE hazards SET geometry = $1::text::json, bounds = $2::text::box, status = $4, reject_reason = $5,
       region_code = $6, place = $7, reviewed_at = $8
     WHERE id = $3 AND status = 'pending' RETURNING id`,
    [...geometryParams(geometry), id, status, rejectReason, regionCode, place, reviewedAt],
  );

export const markRetired = (db, id, now) =>
  db.query("UPDATE hazards SET status = 'retired', retired_at = $2 WHERE id = $1 AND status = 'approved'", [
    id,
    now,
  ]);

/** The approved potholes and accident-prone zones that touch any of the boxes. */
export const findDangersIn = (db, boxes) =>
  db.query(
    // `OFFSET 0` keeps this one index search a box. Left alone, the planner expects far too many rows and scans.
    `SELECT DISTINCT ON (id) near.* FROM unnest($1::text::box[]) AS piece, LATERAL (
       SELECT id, type, geometry, place, reviewed_at FROM hazards
       WHERE status = 'approved' AND bounds && piece AND type <> 'safe_path' OFFSET 0
     ) AS near ORDER BY id`,
    [`{${boxes.map(toBox).join(';')}}`],
  );

/** Every approved safe path with its box. `geoJson` stays text, which crosses to a thread far quicker. */
export const listSafePaths = (db) =>
  db.query(
    `SELECT id, geometry::text AS geo_json, (bounds[1])[0] AS west, (bounds[1])[1] AS south,
       (bounds[0])[0] AS east, (bounds[0])[1] AS north
     FROM hazards WHERE status = 'approved' AND type = 'safe_path'`,
  );
