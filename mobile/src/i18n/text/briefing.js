export const id = {
  briefing: {
    first: 'Paling penting',
    route: 'Sepanjang rute',
    etiquette: 'Etika gowes bareng',
    calm: 'Tidak ada peringatan khusus untuk jam dan jarak ini.',
    noHazards: 'Tidak ada bahaya yang dilaporkan di rute ini. Tetap waspada.',
    hazards: '{{count}} bahaya dilaporkan di rute',
    count: { accident_prone: '{{count}} titik rawan kecelakaan', pothole: '{{count}} jalan berlubang' },
    densest: 'Terpadat di km {{fromKm}} sampai {{toKm}}: {{count}} titik.',
    pace: 'Perkiraan waktu memakai {{pace}} km/jam dan berhenti {{stop}} menit di tiap pos.',
    strip: 'Rute {{length}}: {{hazards}} bahaya, {{stops}} pos',
    map: 'Peta rute',
    km: 'km {{km}}',
    start: 'Start',
    finish: 'Finis',
    checkpoint: 'Pos {{number}}',
    inTheDark: 'saat gelap',
    new: 'Baru',
    changed: 'Berubah sejak Anda bergabung',
    newCount: '{{count}} peringatan baru.',
    clearedCount: '{{count}} bahaya sudah tidak ada.',
    showAll: 'Tampilkan {{count}} bahaya lainnya',
    andMore: '{{list}}, dan {{count}} lainnya',
    lesson: 'Baca materinya',
    severity: { danger: 'Bahaya', caution: 'Hati-hati', advice: 'Saran' },
  },
  note: {
    lights: {
      title: 'Bawa lampu dan pakaian reflektif',
      body: 'Berangkat pukul {{startsAt}}. Saat gelap, lampu depan dan belakang serta atribut reflektif wajib dipakai.',
    },
    dark_start: {
      title: 'Berangkat saat masih gelap',
      title_wholeRide: 'Gelap sepanjang perjalanan',
      body: 'Matahari terbit pukul {{sunriseAt}}, sekitar km {{untilKm}}. Nyalakan lampu sampai saat itu.',
      body_wholeRide:
        'Matahari terbenam pukul {{sunsetAt}} dan baru terbit pukul {{sunriseAt}}. Isi penuh baterai lampu.',
    },
    dark_finish: {
      title: 'Gelap sebelum finis',
      body: 'Matahari terbenam pukul {{sunsetAt}}, sekitar km {{atKm}}, sedangkan finis sekitar {{finishAt}}. Bawa lampu.',
    },
    checkpoint_in_hazard: {
      title: 'Pos “{{checkpoint}}” ada di zona bahaya',
      body: '{{hazard}} di km {{atKm}}. Berhenti jauh dari badan jalan, atau berkumpul sedikit lebih jauh.',
    },
    main_road: {
      title: '{{lengthKm}} km di jalan raya',
      title_named: '{{lengthKm}} km di {{road}}',
      body: 'Jalan besar dari km {{atKm}} sampai {{untilKm}}. Jangan mendahului truk dan bus dari kiri atau berlama-lama di sisinya.',
    },
    rush_hour: {
      title: 'Jam sibuk hari kerja',
      body: 'Lalu lintas padat pukul {{fromAt}} sampai {{untilAt}}, km {{atKm}} sampai {{untilKm}}. Tetap di kiri dan patuhi lampu merah.',
    },
    midday_heat: {
      title: '{{duration}} di bawah terik siang',
      body: 'Dari km {{atKm}} sampai {{untilKm}}. Bawa air lebih, pakai tabir surya, dan istirahat di tempat teduh.',
    },
    long_stretch: {
      title: '{{lengthKm}} km tanpa pos',
      body: 'Rombongan bisa tercecer antara km {{atKm}} dan {{untilKm}}. Berkumpullah di sekitar {{kms}}.',
    },
    hazard: {
      title: '{{hazard}} dekat {{place}}',
      title_nowhere: '{{hazard}}',
      body: 'km {{atKm}} · sekitar {{arrivesAt}}',
    },
    hydration_regroup: {
      title: 'Minum dan berkumpul kembali',
      body: 'Jaraknya {{lengthKm}} km. Bawa dua botol, minum sebelum haus, dan tunggu semua peserta di tiap perhentian.',
    },
    single_file: { title: 'Satu baris di titik rawan', body: 'Bentuk satu baris sebelum {{kms}}.' },
    call_out_potholes: {
      title: 'Teriakkan “lubang!”',
      body: 'Tunjuk dan teriakkan tiap lubang, lalu teruskan ke belakang. Yang sudah dilaporkan: {{kms}}.',
      body_none: 'Tunjuk dan teriakkan tiap lubang, lalu teruskan ke belakang.',
    },
    stay_together: {
      title: 'Tetap bersama saat gelap',
      body: 'Jangan biarkan siapa pun gowes sendirian, dan simpan ponsel agar tidak terlihat.',
    },
    two_abreast: {
      title: 'Paling banyak dua berjajar',
      body: 'Itu batas menurut aturan. Lampu merah juga berlaku untuk rombongan.',
    },
    hand_signals: {
      title: 'Beri isyarat tangan',
      body: 'Rentangkan lengan setinggi bahu sebelum berbelok. Angkat satu tangan di atas kepala sebelum berhenti.',
    },
    last_rider: {
      title: 'Tunjuk penyapu di belakang',
      body: 'Ia hafal rute dan punya nomor pemimpin rombongan. Tunggu di tiap belokan, dan hitung peserta di {{kms}}.',
      body_none:
        'Ia hafal rute dan punya nomor pemimpin rombongan. Tunggu di tiap belokan, dan hitung peserta saat berhenti.',
    },
    type: { accident_prone: 'Titik rawan kecelakaan', pothole: 'Jalan berlubang' },
  },
};

export const en = {
  briefing: {
    first: 'What matters most',
    route: 'Along the route',
    etiquette: 'Riding as a group',
    calm: 'No special warnings for this time and distance.',
    noHazards: 'No reported hazards on this route. Keep your eyes open all the same.',
    hazards_one: 'One reported hazard on the route',
    hazards_other: '{{count}} reported hazards on the route',
    count: {
      accident_prone_one: '1 accident-prone spot',
      accident_prone_other: '{{count}} accident-prone spots',
      pothole_one: '1 pothole',
      pothole_other: '{{count}} potholes',
    },
    densest: 'Thickest from km {{fromKm}} to {{toKm}}, with {{count}}.',
    pace: 'Times assume {{pace}} km/h and {{stop}} minutes at each checkpoint.',
    strip: 'Route of {{length}}. Hazards: {{hazards}}. Checkpoints: {{stops}}',
    map: 'Map of the route',
    km: 'km {{km}}',
    start: 'Start',
    finish: 'Finish',
    checkpoint: 'Checkpoint {{number}}',
    inTheDark: 'in the dark',
    new: 'New',
    changed: 'Changed since you joined',
    newCount_one: 'One new warning.',
    newCount_other: '{{count}} new warnings.',
    clearedCount_one: 'One hazard has gone.',
    clearedCount_other: '{{count}} hazards have gone.',
    showAll_one: 'Show one more hazard',
    showAll_other: 'Show {{count}} more hazards',
    andMore: '{{list}} and {{count}} more',
    lesson: 'Read the lesson',
    severity: { danger: 'Danger', caution: 'Caution', advice: 'Advice' },
  },
  note: {
    lights: {
      title: 'Bring lights and reflective wear',
      body: 'The start is at {{startsAt}}. In the dark, the law requires front and rear lights and something reflective.',
    },
    dark_start: {
      title: 'You set off in the dark',
      title_wholeRide: 'Dark from start to finish',
      body: 'The sun rises at {{sunriseAt}}, around km {{untilKm}}. Keep your lights on until then.',
      body_wholeRide: 'The sun is down from {{sunsetAt}} until {{sunriseAt}}. Charge your lights fully.',
    },
    dark_finish: {
      title: 'Dark before the finish',
      body: 'The sun sets at {{sunsetAt}}, around km {{atKm}}, and you finish at about {{finishAt}}. Bring lights.',
    },
    checkpoint_in_hazard: {
      title: '“{{checkpoint}}” lies in a hazard zone',
      body: '{{hazard}} at km {{atKm}}. Stop well off the road, or regroup a little further on.',
    },
    main_road: {
      title: '{{lengthKm}} km on a main road',
      title_named: '{{lengthKm}} km on {{road}}',
      body: 'A main road from km {{atKm}} to {{untilKm}}. Never pass trucks and buses on their left, or linger beside them.',
    },
    rush_hour: {
      title: 'Weekday rush hour',
      body: 'Heavy traffic from {{fromAt}} to {{untilAt}}, km {{atKm}} to {{untilKm}}. Keep left and stop at red lights.',
    },
    midday_heat: {
      title: '{{duration}} in the midday heat',
      body: 'From km {{atKm}} to {{untilKm}}. Carry extra water, wear sunscreen and rest in the shade.',
    },
    long_stretch: {
      title: '{{lengthKm}} km without a checkpoint',
      body: 'The group may break up between km {{atKm}} and {{untilKm}}. Regroup near {{kms}}.',
    },
    hazard: {
      title: '{{hazard}} near {{place}}',
      title_nowhere: '{{hazard}}',
      body: 'km {{atKm}} · about {{arrivesAt}}',
    },
    hydration_regroup: {
      title: 'Drink and regroup',
      body: 'This is {{lengthKm}} km. Carry two bottles, drink before you are thirsty, and wait for everyone at each stop.',
    },
    single_file: { title: 'Single file through accident-prone spots', body: 'Form one line before {{kms}}.' },
    call_out_potholes: {
      title: 'Call out potholes',
      body: 'Point, call “lubang!” and pass it down the line. Reported so far: {{kms}}.',
      body_none: 'Point, call “lubang!” and pass it down the line.',
    },
    stay_together: {
      title: 'Stay together in the dark',
      body: 'Let nobody ride alone, and keep phones out of sight.',
    },
    two_abreast: {
      title: 'Two abreast at most',
      body: 'That is the legal limit. Red lights apply to the whole group.',
    },
    hand_signals: {
      title: 'Signal by hand',
      body: 'Hold an arm out at shoulder height before turning. Raise one hand above your head before stopping.',
    },
    last_rider: {
      title: 'Name a last rider',
      body: "They know the route and the leader's number. Wait at turns, and count heads at {{kms}}.",
      body_none: "They know the route and the leader's number. Wait at turns, and count heads when you stop.",
    },
    type: { accident_prone: 'Accident-prone spot', pothole: 'Pothole' },
  },
};
