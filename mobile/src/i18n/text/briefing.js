export const id = {
  briefing: {
    first: 'Paling penting',
    route: 'Sepanjang rute',
    etiquette: 'Etika gowes bareng',
    noHazards: 'Tidak ada laporan bahaya',
    stayAlert: 'Tidak semua bahaya sudah dilaporkan, jadi tetap waspada.',
    firstAt: 'Waspada mulai km\u00a0{{km}}.',
    hazards: '{{count}} bahaya dilaporkan di rute',
    count: { accident_prone: '{{count}} titik rawan kecelakaan', pothole: '{{count}} jalan berlubang' },
    densest: 'Terpadat di km\u00a0{{fromKm}} sampai {{toKm}}: {{count}} titik.',
    pace: 'Waktu diperkirakan dengan kecepatan {{pace}} km/j dan istirahat {{stop}} menit di tiap pos.',
    section: 'Km {{fromKm}} sampai {{toKm}}: {{hazards}} bahaya, {{stops}} pos',
    legend: { counts: 'Angka di atas garis: jumlah bahaya.', dark: 'Garis hitam: saat gelap.' },
    map: 'Peta rute',
    km: 'km\u00a0{{km}}',
    darkKm: 'km\u00a0{{km}} saat gelap',
    again: 'Dilewati lagi di {{kms}}',
    start: 'Start',
    finish: 'Finis',
    checkpoint: 'Pos {{number}}',
    inTheDark: 'saat gelap',
    previous: 'Sebelumnya',
    next: 'Berikutnya',
    new: 'Baru',
    changed: 'Berubah sejak Anda bergabung',
    newCount: '{{count}} peringatan baru.',
    clearedCount: '{{count}} bahaya sudah tidak ada.',
    showAll: 'Tampilkan {{count}} bahaya lainnya',
    and: '{{list}} dan {{last}}',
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
      body: 'Matahari terbit pukul {{sunriseAt}}, sekitar km\u00a0{{untilKm}}. Nyalakan lampu sampai saat itu.',
      body_wholeRide:
        'Matahari terbenam pukul {{sunsetAt}} dan baru terbit pukul {{sunriseAt}}. Isi penuh baterai lampu.',
    },
    dark_finish: {
      title: 'Gelap sebelum finis',
      body: 'Matahari terbenam pukul {{sunsetAt}}, sekitar km\u00a0{{atKm}}, sedangkan finis sekitar pukul {{finishAt}}. Bawa lampu dan atribut reflektif.',
    },
    checkpoint_in_hazard: {
      title: 'Pos “{{checkpoint}}” ada di zona bahaya',
      body: '{{hazard}} di km\u00a0{{atKm}}. Menepilah sampai keluar dari badan jalan, atau berkumpul setelah melewatinya.',
    },
    main_road: {
      title: '{{lengthKm}} km di jalan utama',
      title_named: '{{lengthKm}} km di {{road}}',
      body: 'Jalan besar dari km\u00a0{{atKm}} sampai {{untilKm}}. Jangan mendahului truk dan bus dari kiri atau berlama-lama di sisinya.',
    },
    rush_hour: {
      title: 'Jam sibuk hari kerja',
      body: 'Lalu lintas biasanya padat dari km\u00a0{{atKm}} ({{fromAt}}) sampai km\u00a0{{untilKm}} ({{untilAt}}). Tetap di kiri dan patuhi lampu merah.',
    },
    midday_heat: {
      title: '{{duration}} di bawah terik siang',
      body: 'Dari km\u00a0{{atKm}} sampai {{untilKm}}. Bawa air lebih, pakai tabir surya, dan istirahat di tempat teduh.',
    },
    long_stretch: {
      title: '{{lengthKm}} km tanpa pos',
      body: 'Rombongan bisa tercecer antara km\u00a0{{atKm}} dan {{untilKm}}. Berkumpullah di sekitar {{kms}}.',
    },
    hazard: {
      title: '{{hazard}} dekat {{place}}',
      title_nowhere: '{{hazard}}',
      body: 'km\u00a0{{atKm}} · sekitar {{arrivesAt}}',
    },
    hydration_regroup: {
      title: 'Minum dan berkumpul kembali',
      body: 'Jaraknya {{lengthKm}} km. Bawa dua botol, minum sebelum haus, dan tunggu semua peserta di tiap perhentian.',
    },
    single_file: {
      title: 'Satu baris di titik rawan',
      body: 'Bentuk satu baris sebelum {{kms}}. Pertahankan sampai semua peserta lewat.',
    },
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
      title: 'Tunjuk sweeper di belakang',
      body: 'Pilih yang hafal rute dan punya nomor ponsel pemimpin rombongan. Saling tunggu di tiap belokan. Hitung peserta di {{kms}}.',
      body_none:
        'Pilih yang hafal rute dan punya nomor ponsel pemimpin rombongan. Saling tunggu di tiap belokan. Hitung peserta saat berhenti.',
    },
    type: { accident_prone: 'Titik rawan kecelakaan', pothole: 'Jalan berlubang' },
  },
};

export const en = {
  briefing: {
    first: 'What matters most',
    route: 'Along the route',
    etiquette: 'Riding as a group',
    noHazards: 'No reported hazards',
    stayAlert: 'Not every hazard gets reported, so keep your eyes open.',
    firstAt_one: 'It is at km\u00a0{{km}}.',
    firstAt_other: 'The first is at km\u00a0{{km}}.',
    hazards_one: 'One reported hazard on the route',
    hazards_other: '{{count}} reported hazards on the route',
    count: {
      accident_prone_one: '1 accident-prone spot',
      accident_prone_other: '{{count}} accident-prone spots',
      pothole_one: '1 pothole',
      pothole_other: '{{count}} potholes',
    },
    densest: '{{count}} of them lie between km\u00a0{{fromKm}} and {{toKm}}.',
    pace: 'Times assume {{pace}} km/h and {{stop}} minutes at each checkpoint.',
    section: 'Km {{fromKm}} to {{toKm}}. Hazards: {{hazards}}. Checkpoints: {{stops}}',
    legend: {
      counts: 'Numbers above the line count hazards.',
      dark: 'The black part is ridden in the dark.',
    },
    map: 'Map of the route',
    km: 'km\u00a0{{km}}',
    darkKm: 'km\u00a0{{km}} in the dark',
    again: 'Again at {{kms}}',
    start: 'Start',
    finish: 'Finish',
    checkpoint: 'Checkpoint {{number}}',
    inTheDark: 'in the dark',
    previous: 'Previous',
    next: 'Next',
    new: 'New',
    changed: 'Changed since you joined',
    newCount_one: 'One new warning.',
    newCount_other: '{{count}} new warnings.',
    clearedCount_one: 'One hazard has gone.',
    clearedCount_other: '{{count}} hazards have gone.',
    showAll_one: 'Show one more hazard',
    showAll_other: 'Show {{count}} more hazards',
    and: '{{list}} and {{last}}',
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
      body: 'The sun rises at {{sunriseAt}}, around km\u00a0{{untilKm}}. Keep your lights on until then.',
      body_wholeRide: 'The sun is down from {{sunsetAt}} until {{sunriseAt}}. Charge your lights fully.',
    },
    dark_finish: {
      title: 'Dark before the finish',
      body: 'The sun sets at {{sunsetAt}}, around km\u00a0{{atKm}}, and you finish at about {{finishAt}}. Bring lights and something reflective.',
    },
    checkpoint_in_hazard: {
      title: '“{{checkpoint}}” lies in a hazard zone',
      body: '{{hazard}} at km\u00a0{{atKm}}. Stop well off the road, or regroup once you are past it.',
    },
    main_road: {
      title: '{{lengthKm}} km on a main road',
      title_named: '{{lengthKm}} km on {{road}}',
      body: 'A main road from km\u00a0{{atKm}} to {{untilKm}}. Never pass trucks and buses on their left, or linger beside them.',
    },
    rush_hour: {
      title: 'Weekday rush hour',
      body: 'Expect heavy traffic from km\u00a0{{atKm}} ({{fromAt}}) to km\u00a0{{untilKm}} ({{untilAt}}). Keep left and stop at red lights.',
    },
    midday_heat: {
      title: '{{duration}} in the midday heat',
      body: 'From km\u00a0{{atKm}} to {{untilKm}}. Carry extra water, wear sunscreen and rest in the shade.',
    },
    long_stretch: {
      title: '{{lengthKm}} km without a checkpoint',
      body: 'The group may break up between km\u00a0{{atKm}} and {{untilKm}}. Regroup near {{kms}}.',
    },
    hazard: {
      title: '{{hazard}} near {{place}}',
      title_nowhere: '{{hazard}}',
      body: 'km\u00a0{{atKm}} · about {{arrivesAt}}',
    },
    hydration_regroup: {
      title: 'Drink and regroup',
      body: 'This is {{lengthKm}} km. Carry two bottles, drink before you are thirsty, and wait for everyone at each stop.',
    },
    single_file: {
      title: 'Single file through accident-prone spots',
      body: 'Form one line before {{kms}}. Hold it until everyone is through.',
    },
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
      body: "Pick someone who knows the route and has the leader's number. Wait at turns. Count heads at {{kms}}.",
      body_none:
        "Pick someone who knows the route and has the leader's number. Wait at turns. Count heads when you stop.",
    },
    type: { accident_prone: 'Accident-prone spot', pothole: 'Pothole' },
  },
};
