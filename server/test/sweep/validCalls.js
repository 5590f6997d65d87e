import { randomUUID } from 'node:crypto';
import { toPosition } from '@cyclist-safety/shared/calc/geometry';
import { DAY_MS } from '@cyclist-safety/shared/constants/time';
import { fictionalPhone } from '../../standin/sample/people.js';
import { drawPhoto } from '../support/photos.js';
import { rideBody } from '../support/rideBody.js';

const PHOTO = new Blob([await drawPhoto({ width: 18, height: 32 }).jpeg().toBuffer()]);

/**
 * A call that succeeds on the sample content, for each endpoint, with its optional inputs too. It is made `as` the
 * sample rider unless it says otherwise. `stranger` is the status that any other rider gets, if not a success.
 */
export function validCalls({ rider, admin, friend, club, nuisances, loops, records }) {
  const now = new Date().toISOString();
  const [id, regionCode] = [randomUUID(), rider.user.regionCode];
  const { at, polyline } = loops.errand;
  const point = at(0.5);
  const bbox = [point.lng - 0.01, point.lat - 0.01, point.lng + 0.01, point.lat + 0.01].join();
  const area = { type: 'Polygon', coordinates: [[0.1, 0.4, 0.7, 0.1].map((share) => toPosition(at(share)))] };
  const fix = { ...point, accuracyM: 8, sentAt: now };
  const plan = {
    startsAt: new Date(Date.now() + 5 * DAY_MS).toISOString(),
    routePolyline: polyline,
    checkpoints: [{ name: 'Stop', ...point }],
    paceKmh: 20,
  };
  const decision = { status: 'approved', reason: 'Checked' };
  const { mediaKey } = records.unusedPhoto;
  const { title, audience, body, quiz, revision } = records.addedLesson;

  const of = (record, rest) => ({ params: { id: record.id }, ...rest });
  const own = (record, rest) => of(record, { stranger: 404, ...rest });
  const about = (other) => ({ params: { userId: other.id } });
  const live = { params: { slug: records.liveShare.slug } };
  const asAdmin = (call) => ({ ...call, as: admin, stranger: 403 });

  const calls = {
    'account.get': {},
    'account.update': { body: { displayName: 'Dewi', regionCode, language: 'id' } },
    'account.saveContact': { body: { name: 'Ayah', phone: fictionalPhone(4), email: 'ayah@example.com' } },
    'account.removeContact': {},
    'achievements.mine': {},
    'achievements.markSeen': { body: { codes: ['first_ride'] } },
    'auth.requestCode': { body: { phone: fictionalPhone(5) } },
    'auth.verifyCode': { body: { email: 'newcomer@example.com', code: '000000' } },
    'auth.refresh': { body: { refreshToken: club[0].refreshToken, couldNotStore: false } },
    'auth.signOut': { body: { refreshToken: club[1].refreshToken } },
    'deletion.request': { body: { confirm: 'DELETE' } },
    'events.upcoming': { query: { regionCode } },
    'events.mine': {},
    'events.preview': { body: plan },
    'events.request': { body: { id, title: 'Outing', ...plan } },
    'events.get': own(records.pendingEvent),
    'events.invitation': of(records.ownEvent),
    'events.join': of(records.openEvent),
    'events.leave': of(records.joinedEvent),
    'events.cancel': of(records.ownEvent, { stranger: 403 }),
    'events.setPoster': of(records.ownEvent, { body: { posterKey: mediaKey }, stranger: 403 }),
    'events.queue': asAdmin({}),
    'events.review': asAdmin(of(records.pendingEvent, { body: decision })),
    'follows.search': { query: { q: 'sample' } },
    'follows.profile': of(rider),
    'follows.followers': of(rider),
    'follows.following': of(friend),
    'follows.taggable': {},
    'follows.suggestions': {},
    'follows.follow': about(club[0]),
    'follows.unfollow': about(friend),
    'follows.removeFollower': about(friend),
    'follows.blocked': {},
    'follows.block': about(friend),
    'follows.unblock': about(nuisances[0]),
    'hazards.report': {
      body: { id, type: 'pothole', geometry: area, note: 'Deep', photoKey: mediaKey },
      stranger: 400,
    },
    'hazards.list': { query: { bbox: '110,-8,111,-7', regionCode, type: 'pothole' } },
    'hazards.count': { query: { regionCode } },
    'hazards.get': own(records.pendingHazard),
    'hazards.mine': {},
    'hazards.queue': asAdmin({}),
    'hazards.review': asAdmin(of(records.pendingHazard, { body: { ...decision, geometry: area } })),
    'hazards.retire': asAdmin(of(records.approvedHazard)),
    'live.start': { body: { id: records.liveShare.id }, stranger: 409 },
    'live.move': { ...live, body: { ...fix, at: now }, stranger: 404 },
    'live.stop': { ...live, stranger: 404 },
    'live.view': live,
    'media.upload': { form: { id: mediaKey, file: PHOTO }, stranger: 409 },
    'media.download': { params: { key: records.ownStory.mediaKey }, query: { size: 'thumb' }, stranger: 404 },
    'modules.list': { query: { audience: 'motorcyclist', language: 'en' } },
    'modules.get': of(records.addedLesson, { query: { language: 'en' } }),
    'modules.answer': of(records.addedLesson, {
      body: { id, answers: [0], quizVersion: records.addedLesson.quizVersion },
    }),
    'modules.bestResults': {},
    'modules.save': asAdmin({
      params: { id: records.addedLesson.id, language: 'en' },
      body: { title, audience, body, quiz, revision },
    }),
    'modules.remove': asAdmin(of(records.addedLesson)),
    'places.reverse': { query: point },
    'places.search': { query: { q: 'sleman', regionCode } },
    'planner.loop': { body: { ...point, distanceKm: 5, variant: 1 } },
    'planner.directions': { body: { waypoints: [at(0.4), point] } },
    'planner.streets': { query: { bbox } },
    'reports.create': {
      body: { id, storyId: records.friendStory.id, reason: 'spam', note: 'Advert' },
      stranger: 404,
    },
    'reports.queue': asAdmin({}),
    'reports.review': asAdmin(of(records.reportOfStory, { body: { status: 'removed' } })),
    'rides.create': {
      body: rideBody({
        id,
        distanceM: 1200,
        fixEverySec: 20,
        routeId: records.sharedRoute.id,
        eventId: records.joinedEvent.id,
        collaboratorIds: [friend.id],
      }),
    },
    'rides.list': {},
    'rides.get': own(records.lastRide, { query: { track: 'packed' } }),
    'rides.remove': own(records.lastRide),
    'routes.create': { body: { id, name: 'Errand', polyline } },
    'routes.list': {},
    'routes.get': own(records.privateRoute),
    'routes.rename': own(records.privateRoute, { body: { name: 'Errand' } }),
    'routes.remove': own(records.privateRoute),
    'routes.share': own(records.privateRoute, { body: { showsEnds: true } }),
    'routes.revoke': own(records.sharedRoute),
    'routes.view': { params: { slug: records.sharedRoute.shareSlug } },
    'sos.create': { body: { id, trigger: 'button', ...fix, fixAt: now, createdAt: now } },
    'sos.list': {},
    'sos.get': own(records.ownSos),
    'sos.update': own(records.ownSos, { body: { ...fix, fixAt: now, resolvedAt: now } }),
    'sos.alertContact': own(records.ownSos),
    'sos.sendTest': { stranger: 409 },
    'sos.alerts': {},
    'sos.markSeen': own(records.friendSos),
    'stories.create': { body: { id, mediaKey, caption: 'Morning' }, stranger: 400 },
    'stories.feed': {},
    'stories.remove': own(records.ownStory),
    'stories.view': own(records.friendStory),
    'stories.viewers': own(records.ownStory),
    'streaks.mine': {},
    'streaks.leaderboard': { query: { regionCode } },
    'system.health': {},
    'system.openApi': {},
    'system.settings': {},
  };
  return Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, { as: rider, ...call }]));
}
