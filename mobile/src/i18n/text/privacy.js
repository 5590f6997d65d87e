export const id = {
  privacy: {
    title: 'Privasi',
    group: 'Data Anda',
    statements: {
      promise: {
        title: 'Tanpa iklan, tanpa jual data',
        body: 'Data Anda disimpan di ponsel ini dan di server aplikasi ini. Kami tidak memasang pelacak.',
      },
      location: {
        title: 'Lokasi hanya saat Anda memulainya',
        body: 'Lokasi dibaca selama Anda merekam, berbagi lokasi, atau mengirim SOS, dan satu kali saat Anda mencari wilayah, posisi, atau rute. Jejak hanya disimpan saat merekam.',
      },
      riders: {
        title: 'Yang dilihat pesepeda lain',
        body: 'Nama, provinsi, total, hari beruntun, pencapaian, pengikut, dan siapa yang Anda ikuti. Pengikut melihat Cerita Anda selama 24 jam, dan pembuat Cerita tahu siapa yang melihatnya. Acara Anda menampilkan nama Anda dan seluruh rutenya. Nomor dan e-mail Anda tidak ditampilkan, dan laporan bahaya tidak menyebut nama Anda.',
      },
      home: {
        title: 'Rumah Anda tetap tersembunyi',
        body: 'Kartu, tautan rute, dan salinan untuk teman gowes memotong sekitar 500 m di awal dan akhir. Kartu dan tautan bisa menampilkan semuanya jika Anda memilihnya. Data lokasi dibuang dari foto.',
      },
      help: {
        title: 'SOS dan lokasi langsung',
        body: 'Kontak darurat dan siapa pun yang memegang tautan lokasi melihat posisi Anda yang tepat. Kontak darurat juga melihat nomor Anda. SMS dan e-mail melewati operator dan penyedia e-mail.',
      },
      maps: {
        title: 'Peta',
        body: 'Bila peta Yandex tampil, Yandex mengetahui alamat IP Anda dan area yang dilihat, dan ketentuan privasinya berlaku.',
      },
    },
  },
  credits: {
    title: 'Sumber data',
    statements: {
      roads: { title: 'Jalan', body: '© kontributor OpenStreetMap, dengan lisensi ODbL 1.0.' },
      places: {
        title: 'Nama tempat',
        body: 'idn-area-data (ODbL 1.0) dan geografis (MIT; pembuatnya meminta datanya tidak dijual). Batas negara dari country-coder (ISC).',
      },
      maps: { title: 'Gambar peta', body: 'Yandex Maps, bila pengelola mengaktifkannya.' },
      lessons: {
        title: 'Materi belajar',
        body: 'Ditulis oleh model AI dari sumber yang tercantum di tiap materi, dan belum ditinjau ahli hukum.',
      },
      artwork: { title: 'Huruf dan ikon', body: 'Inter (SIL Open Font License 1.1) dan Lucide (ISC).' },
    },
  },
  deletion: {
    title: 'Hapus akun',
    effects: {
      now: {
        title: 'Seketika',
        body: 'Anda keluar dari semua perangkat, profil disembunyikan, tautan berakhir, acara mendatang Anda dibatalkan, dan ponsel ini dibersihkan.',
      },
      soon: {
        title: 'Dalam 72 jam',
        body: 'Gowes, rute, foto, dan semua catatan lain dihapus. Ini tidak bisa diurungkan, jadi ekspor dulu gowes yang ingin Anda simpan.',
      },
      stays: {
        title: 'Yang tersisa',
        body: 'Bahaya yang sudah disetujui tetap di peta, hanya jenis dan letaknya. Teman gowes tetap punya angkanya, tanpa jejak dan nama Anda.',
      },
    },
    word: 'HAPUS',
    confirm: 'Ketik {{word}} untuk mengonfirmasi',
    submit: 'Hapus akun saya',
    done: 'Akun Anda sudah dihapus.',
  },
  problem: { notConfirmed: 'Ketik kata yang tertulis di atas.' },
};

export const en = {
  privacy: {
    title: 'Privacy',
    group: 'Your data',
    statements: {
      promise: {
        title: 'No ads, no data sales',
        body: "Your data is kept on this phone and on this app's own server. We add no trackers.",
      },
      location: {
        title: 'Location only when you start it',
        body: 'It is read while you record, share live or send an SOS, and once when you look for your region, position or a loop. A track is kept only while you record.',
      },
      riders: {
        title: 'What other riders see',
        body: 'Your name, province, totals, streak, achievements and follow lists. Followers see your Stories for 24 hours, and a Story’s author sees who viewed it. An event of yours shows your name and its whole route. Your number and e-mail are not shown, and hazard reports do not name you.',
      },
      home: {
        title: 'Your home stays hidden',
        body: "Cards, route links and co-riders' copies leave out about 500 m at each end. A card or link shows everything only if you choose so. Photos lose their location data.",
      },
      help: {
        title: 'SOS and live sharing',
        body: 'Your emergency contact, and anyone who has your live link, sees your exact position. Your contact also sees your number. Texts and mail pass through carriers and mail providers.',
      },
      maps: {
        title: 'Maps',
        body: 'When a Yandex map is shown, Yandex learns your IP address and the area in view, and its own privacy terms apply.',
      },
    },
  },
  credits: {
    title: 'Data credits',
    statements: {
      roads: { title: 'Roads', body: '© OpenStreetMap contributors, under the ODbL 1.0.' },
      places: {
        title: 'Place names',
        body: "idn-area-data (ODbL 1.0) and geografis (MIT; its author asks that the data not be sold). The country's outline is from country-coder (ISC).",
      },
      maps: { title: 'Map tiles', body: 'Yandex Maps, where the operator has switched them on.' },
      lessons: {
        title: 'Lessons',
        body: 'Written by an AI model from the sources that each lists. They have had no legal review.',
      },
      artwork: { title: 'Type and icons', body: 'Inter (SIL Open Font License 1.1) and Lucide (ISC).' },
    },
  },
  deletion: {
    title: 'Delete account',
    effects: {
      now: {
        title: 'At once',
        body: 'You are signed out everywhere, your profile is hidden, your links end, your future events are cancelled and this phone is cleared.',
      },
      soon: {
        title: 'Within 72 hours',
        body: 'Your rides, routes, photos and every other record are erased. This cannot be undone, so first export any ride that you want to keep.',
      },
      stays: {
        title: 'What stays',
        body: 'Approved hazards stay on the map, as type and position only. Co-riders keep their figures, without your track or name.',
      },
    },
    word: 'DELETE',
    confirm: 'Type {{word}} to confirm',
    submit: 'Delete my account',
    done: 'Your account has been deleted.',
  },
  problem: { notConfirmed: 'Type the word shown above.' },
};
