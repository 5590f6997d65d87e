export const id = {
  streak: {
    current: 'Beruntun, hari',
    best: 'Rekor, hari',
    rank: 'Peringkat',
    rideBy: 'Gowes paling lambat hari {{day}} agar tidak terputus.',
    rideToday: 'Hari terakhir: gowes 1 km hari ini agar tidak terputus.',
    rule: 'Tiap hari dengan gowes minimal 1 km dihitung. Istirahat sampai dua hari tidak memutusnya.',
  },
  leaderboard: {
    title: 'Papan peringkat',
    you: 'Anda',
    standing: 'Peringkat {{rank}}, {{name}}, {{count}} hari',
    unranked: 'Anda belum punya peringkat',
    unrankedHint: 'Gowes 1 km untuk masuk daftar.',
    empty: 'Belum ada yang beruntun di sini',
    emptyHint: 'Gowes hari ini dan jadilah yang pertama.',
  },
};

export const en = {
  streak: {
    current: 'Streak, days',
    best: 'Best, days',
    rank: 'Rank',
    rideBy: 'Ride by {{day}} to keep it going.',
    rideToday: 'Last day: ride 1 km today to keep it going.',
    rule: 'Each day with a ride of 1 km or more counts. Up to two rest days in a row keep a streak alive.',
  },
  leaderboard: {
    title: 'Leaderboard',
    you: 'You',
    standing_one: 'Rank {{rank}}, {{name}}, {{count}} day',
    standing_other: 'Rank {{rank}}, {{name}}, {{count}} days',
    unranked: 'You have no rank yet',
    unrankedHint: 'Ride 1 km to join the list.',
    empty: 'No streaks here yet',
    emptyHint: 'Ride today and be the first.',
  },
};
