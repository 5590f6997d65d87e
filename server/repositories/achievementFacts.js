import { FULL_RIDE_M } from '@cyclist-safety/shared/constants/social';
import { prepared } from '../lib/preparedSql.js';

const IS_FULL_RIDE = `rides.user_id = $1 AND unranked_reason IS NULL AND distance_m >= ${FULL_RIDE_M}`;
const IS_HELD = "events.status = 'approved' AND cancelled_at IS NULL";
const EVENT_LEEWAY = "interval '12 hours'";

/** Each fact of the catalogue as a query for one number. A further record must never lower it. */
const FACTS = {
  contacts: 'SELECT count(*) FROM emergency_contacts WHERE user_id = $1',
  sosRehearsals: 'SELECT count(*) FROM sos_rehearsals WHERE user_id = $1',
  watchedDays: `SELECT count(DISTINCT local_date) FROM live_shares AS shares JOIN rides
    ON rides.started_at BETWEEN shares.started_at - interval '1 day' AND heard_at AND ended_at >= shares.started_at
    WHERE shares.user_id = $1 AND ${IS_FULL_RIDE}`,
  approvedReports:
    "SELECT count(*) FROM hazards WHERE reporter_id = $1 AND status IN ('approved', 'retired')",
  finishedLessons: 'SELECT count(DISTINCT module_id) FROM quiz_results WHERE user_id = $1',
  riddenEvents: `SELECT count(DISTINCT event_id) FROM rides JOIN events ON events.id = event_id
    WHERE ${IS_FULL_RIDE} AND ${IS_HELD}
      AND starts_at BETWEEN started_at - ${EVENT_LEEWAY} AND ended_at + ${EVENT_LEEWAY}`,
  hostedEvents: `SELECT count(*) FROM events WHERE requester_id = $1 AND ${IS_HELD}`,
  togetherRides: 'SELECT together_count FROM ride_totals WHERE user_id = $1',
  rides: 'SELECT full_ride_count FROM ride_totals WHERE user_id = $1',
  streakDays: 'SELECT best FROM streaks WHERE user_id = $1',
  totalKm: 'SELECT distance_m / 1000 FROM ride_totals WHERE user_id = $1',
  longestKm: 'SELECT longest_ride_m / 1000 FROM ride_totals WHERE user_id = $1',
};

const COLUMNS = Object.entries(FACTS).map(([name, query]) => `coalesce((${query}), 0) AS "${name}"`);
const ALL_FACTS = prepared(`SELECT ${COLUMNS.join(', ')}`);

export const findFacts = (db, userId) => db.one(ALL_FACTS, [userId]);
