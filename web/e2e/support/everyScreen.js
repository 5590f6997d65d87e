import { readdirSync, readFileSync } from 'node:fs';
import { t } from './phone.js';

const NAVIGATION = new URL('../../../mobile/src/navigation/', import.meta.url);

/** The path of each tab and screen by name. It is read from the source, which Node cannot import. */
export function readRegisteredPaths() {
  const files = ['Tabs.js', ...readdirSync(new URL('screens', NAVIGATION)).map((file) => `screens/${file}`)];
  const source = files.map((file) => readFileSync(new URL(file, NAVIGATION), 'utf8')).join('');
  const entries = [...source.matchAll(/\b([A-Z]\w+): \{(?:\s*path: '([^']+)')?/g)];
  return Object.fromEntries(entries.map(([, name, path]) => [name, path]));
}

const containing = (words) => new RegExp(words.replace(/[()]/g, '\\$&'));

/**
 * How to open each screen on the sample content, as `[name, shows, options]`: `shows` is text or a label that it
 * has once filled. `isUncached` marks one that must never show an old copy, and other options fill its path.
 */
export function visitsOf({ rider, friend, club, nuisances, records }) {
  const { lastRide, joinedEvent, sharedRoute, lesson, pendingHazard, addedLesson } = records;
  const nameOf = ({ user }) => containing(user.displayName);
  const [ride, event, route] = [lastRide, joinedEvent, sharedRoute].map(({ id }) => ({ id }));

  return {
    rider: [
      ['Ride', lastRide.title],
      ['Map', containing(records.approvedHazard.place)],
      ['Events', records.openEvent.title],
      ['Learn', addedLesson.title],
      ['Social', nameOf(club[1])],
      ['Settings', containing(records.contact.name)],
      ['Contact', t('contact.remove')],
      ['Name', t('onboarding.name.intro')],
      ['Region', 'DI Yogyakarta'],
      ['Unsent', t('unsent.title')],
      ['SignInAgain', t('signIn.againIntro')],
      ['Privacy', t('privacy.statements.promise.title')],
      ['Credits', t('credits.statements.roads.body')],
      ['DeleteAccount', t('deletion.effects.now.body')],
      ['Blocked', nameOf(nuisances[0])],
      ['TestMessage', containing(records.contact.name)],
      ['BatterySteps', t('battery.title')],
      ['Achievements', new RegExp(t('achievements.tally', { earned: '[1-9]\\d*', total: '\\d+' }))],
      ['RideHistory', records.earlierRides[0].title],
      ['RideDetail', nameOf(friend), ride],
      ['RideCard', containing(lastRide.title), ride],
      ['RequestEvent', t('events.draw.hint.start')],
      ['EventDetail', joinedEvent.title, event],
      ['EventPoster', t('poster.preview', { title: joinedEvent.title }), event],
      ['FindRiders', nameOf(club[1])],
      ['Profile', nameOf(friend), { id: friend.id }],
      ['Connections', nameOf(club[2]), { id: rider.id, list: 'followers' }],
      ['Leaderboard', nameOf(club[0])],
      ['ReportHazard', t('hazardReport.privacy')],
      ['MyReports', pendingHazard.note],
      ['Lesson', t('learn.takeQuiz'), { topic: lesson.topic }],
      ['Quiz', addedLesson.quiz[0].q, { topic: addedLesson.topic }],
      ['LiveShare', t('live.limit')],
      ['Planner', t('planner.intro')],
      ['Record', t('record.start')],
      ['RideSummary', t('summary.none')],
      ['SavedRoutes', records.privateRoute.name],
      ['SavedRoute', t('routes.warnings'), route],
      ['RouteLink', containing(sharedRoute.shareSlug), route],
      ['SosGuide', t('sos.none')],
      ['SosAlert', t('alert.safe'), { id: records.friendSos.id }],
      ['NewStory', t('stories.new')],
      ['StoryViewer', records.friendStory.caption, { userId: friend.id }],
    ],
    admin: [
      ['Admin', containing(records.ownReport.note), { section: 'reports' }],
      ['Admin', pendingHazard.note, { section: 'hazards' }],
      ['Admin', records.pendingEvent.title, { section: 'events' }],
      ['Admin', addedLesson.title, { section: 'lessons' }],
      ['HazardReview', t('hazardQueue.hint.reported'), { id: pendingHazard.id }],
      ['ModuleEditor', t('common.save'), { id: addedLesson.id, language: 'en', isUncached: true }],
    ],
  };
}

/** Options that the path does not name go into the query. */
export function linkTo(path, options) {
  const query = new URLSearchParams(Object.entries(options).filter(([name]) => !path.includes(`:${name}`)));
  return `/app/${path.replace(/:(\w+)\??/g, (_, name) => options[name])}${query.size ? `?${query}` : ''}`;
}
