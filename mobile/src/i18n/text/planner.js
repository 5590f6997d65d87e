export const id = {
  planner: {
    title: 'Rencanakan rute',
    hint: 'Rute putar dari posisi Anda',
    intro:
      'Rute putar yang berawal dan berakhir di posisi Anda sekarang, sebisa mungkin lewat jalan sepi dan jalur sepeda.',
    distance: 'Jarak, km',
    range: 'Antara {{from}} dan {{to}} km.',
    usual: 'Jarak yang umum',
    find: 'Cari rute',
    result: 'Rute putar',
    length: 'Panjang, km',
    another: 'Rute lain',
    startsAway: 'Rute dimulai {{distance}} dari posisi Anda.',
    repeats: 'Jalan di sini terbatas, jadi {{distance}} dilewati dua kali.',
    saved: 'Tersimpan',
    share: 'Bagikan',
    naming: { save: 'Simpan rute', share: 'Simpan dan bagikan' },
    defaultName: 'Putaran {{distance}}',
  },
  error: {
    start_not_allowed: 'Rute dimulai dari posisi Anda. Izinkan lokasi akurat, lalu coba lagi.',
    start_not_found: 'Posisi Anda belum ditemukan. Nyalakan lokasi, cari tempat terbuka, lalu coba lagi.',
    no_roads:
      'Server belum punya data jalan di sekitar sini. Anda tetap bisa merekam gowes dan menyimpannya sebagai rute.',
    no_route: 'Tidak ada jalan untuk sepeda yang menghubungkan titik-titik ini.',
    no_loop: 'Jalan di sini tidak membentuk rute putar sejauh itu. Coba jarak lain.',
    too_far: 'Titik-titik ini terlalu berjauhan untuk direncanakan sekaligus.',
    planner_busy: 'Perencana rute sedang sibuk. Coba beberapa saat lagi.',
  },
};

export const en = {
  planner: {
    title: 'Plan a loop',
    hint: 'A round trip from where you are',
    intro: 'A loop that starts and ends where you are now, on quiet streets and cycleways where it can.',
    distance: 'Distance, km',
    range: 'From {{from}} to {{to}} km.',
    usual: 'Usual distances',
    find: 'Find a loop',
    result: 'Your loop',
    length: 'Length, km',
    another: 'Another loop',
    startsAway: 'The loop starts {{distance}} from where you are.',
    repeats: 'Roads are few here, so {{distance}} is ridden twice.',
    saved: 'Saved',
    share: 'Share',
    naming: { save: 'Save this loop', share: 'Save and share' },
    defaultName: '{{distance}} loop',
  },
  error: {
    start_not_allowed: 'A loop starts from your position. Allow precise location, then try again.',
    start_not_found: 'Your position was not found. Switch location on, move into the open, then try again.',
    no_roads:
      'The server has no road data around here yet. You can still record a ride and save it as a route.',
    no_route: 'No roads open to bicycles join these points.',
    no_loop: 'The roads here make no loop of that length. Try another distance.',
    too_far: 'These points are too far apart to plan at once.',
    planner_busy: 'The route planner is busy. Try again in a moment.',
  },
};
