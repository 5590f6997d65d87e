/** For each category and each fact about a rider, its badges as `code: [target, tier]`. Codes are stored. */
const CATALOGUE = {
  safety: {
    contacts: { contact_saved: [1, 'silver'] },
    sosRehearsals: { sos_rehearsed: [1, 'onyx'] },
    watchedDays: { watched_1: [1, 'silver'], watched_10: [10, 'onyx'], watched_50: [50, 'gold'] },
    approvedReports: { reports_1: [1, 'silver'], reports_5: [5, 'onyx'], reports_25: [25, 'gold'] },
    finishedLessons: { lessons_1: [1, 'silver'], lessons_3: [3, 'onyx'], lessons_6: [6, 'gold'] },
  },
  together: {
    togetherRides: { together_1: [1, 'silver'], together_10: [10, 'onyx'], together_50: [50, 'gold'] },
    riddenEvents: { events_1: [1, 'silver'], events_5: [5, 'onyx'], events_20: [20, 'gold'] },
    hostedEvents: { host_1: [1, 'onyx'], host_5: [5, 'gold'] },
  },
  habit: {
    rides: { first_ride: [1, 'silver'], rides_25: [25, 'onyx'], rides_100: [100, 'gold'] },
    streakDays: { streak_3: [3, 'silver'], streak_7: [7, 'onyx'], streak_30: [30, 'gold'] },
  },
  distance: {
    totalKm: { total_100: [100, 'silver'], total_1000: [1000, 'onyx'], total_5000: [5000, 'gold'] },
    longestKm: { long_25: [25, 'silver'], long_50: [50, 'onyx'], long_100: [100, 'gold'] },
  },
};

export const ACHIEVEMENT_CATEGORIES = Object.keys(CATALOGUE);

export const ACHIEVEMENTS = Object.entries(CATALOGUE).flatMap(([category, facts]) =>
  Object.entries(facts).flatMap(([fact, badges]) =>
    Object.entries(badges).map(([code, [target, tier]]) => ({ code, category, fact, target, tier })),
  ),
);
