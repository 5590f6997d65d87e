export const id = {
  guidance: {
    startEvent: 'Mulai gowes bareng',
    turn: {
      slight_left: 'Serong kiri',
      left: 'Belok kiri',
      sharp_left: 'Belok tajam ke kiri',
      slight_right: 'Serong kanan',
      right: 'Belok kanan',
      sharp_right: 'Belok tajam ke kanan',
      u_turn: 'Putar balik',
    },
    hazard: '{{type}} di depan',
    checkpoint: 'Pos kumpul di depan',
    approaching: { title: 'Menuju rute', hint: 'Panduan dimulai di garis biru.' },
    following: { title: 'Ikuti jalan', hint: 'Tidak ada belokan lagi.' },
    offRoute: { title: 'Keluar dari rute', hint: 'Kembali ke garis biru untuk melanjutkan.' },
    finished: { title: 'Rute selesai', hint: 'Hentikan rekaman untuk menyimpan gowes.' },
    remaining: '{{distance}} lagi',
    saveFirst: 'Simpan atau buang dulu gowes terakhir.',
    join: {
      title: 'Ada gowes yang sedang berjalan',
      message: 'Rekamannya dilanjutkan, dengan panduan untuk rute ini.',
      yes: 'Ikuti rute ini',
    },
  },
};

export const en = {
  guidance: {
    startEvent: 'Start event ride',
    turn: {
      slight_left: 'Bear left',
      left: 'Turn left',
      sharp_left: 'Turn sharp left',
      slight_right: 'Bear right',
      right: 'Turn right',
      sharp_right: 'Turn sharp right',
      u_turn: 'Turn back',
    },
    hazard: '{{type}} ahead',
    checkpoint: 'Checkpoint ahead',
    approaching: { title: 'Head to the route', hint: 'Guidance begins on the blue line.' },
    following: { title: 'Follow the road', hint: 'There are no more turns.' },
    offRoute: { title: 'Off the route', hint: 'Return to the blue line to carry on.' },
    finished: { title: 'Route finished', hint: 'Stop recording to save your ride.' },
    remaining: '{{distance}} to go',
    saveFirst: 'Save or discard your last ride first.',
    join: {
      title: 'A ride is under way',
      message: 'Its recording carries on, with guidance for this route.',
      yes: 'Follow this route',
    },
  },
};
