export const id = {
  readiness: {
    title: 'Siap gowes?',
    ready: 'Siap gowes',
    readyHint: 'Jika Anda berhenti dan tidak merespons saat merekam, {{name}} dikirimi SMS.',
    inSettings: 'Izinkan lewat pengaturan ponsel atau browser Anda.',
    expired: { title: 'Sesi berakhir', remedy: 'Masuk lagi agar SOS sampai ke server.' },
    noContact: { title: 'Belum ada kontak darurat', remedy: 'Tambahkan orang yang perlu dikabari.' },
    contactUnsent: { title: 'Kontak belum sampai ke server', remedy: 'Cari sinyal sebelum berangkat.' },
    noLocation: { title: 'Lokasi belum diizinkan', remedy: 'Izinkan agar Anda bisa ditemukan.' },
    coarseLocation: {
      title: 'Lokasi hanya perkiraan',
      remedy: 'Izinkan lokasi akurat agar Anda bisa ditemukan.',
    },
    noNotifications: { title: 'Notifikasi mati', remedy: 'Nyalakan agar alarm terdengar dari saku.' },
    batterySaver: {
      title: 'Penghemat baterai aktif',
      remedy: 'Aplikasi bisa dibekukan di jalan. Lihat cara mencegahnya.',
    },
    noTransport: {
      title: 'Server ini tidak mengirim SMS',
      remedy:
        'Peringatan otomatis hanya sampai ke aplikasi atau halaman lokasi langsung yang terbuka. Bagikan tautan lokasi.',
    },
    noEmail: {
      title: 'Server ini hanya mengirim e-mail',
      remedy:
        'Tambahkan e-mail kontak. Tanpa itu, peringatan otomatis hanya sampai ke aplikasi atau halaman lokasi langsung yang terbuka.',
    },
    emailOnly: {
      title: 'Peringatan lewat e-mail, bukan SMS',
      remedy: 'Kirim pesan uji untuk memastikan terbaca.',
    },
    offline: {
      title: 'Tidak tersambung ke server',
      remedy: 'Peringatan otomatis butuh data. Periksa sinyal dan kuota.',
    },
  },
  battery: {
    title: 'Pengaturan baterai',
    hint: 'Agar aplikasi tetap jalan saat layar mati',
    intro:
      'Banyak ponsel membekukan aplikasi saat layar mati. Aplikasi yang beku tidak bisa merekam, dan tidak tahu jika Anda jatuh.',
    maker: 'Merek ponsel',
    other: 'Lainnya',
    namesVary: 'Nama menu bisa berbeda antarversi.',
    open: 'Buka pengaturan baterai',
    iphone: 'Jangan tutup paksa aplikasi ini selama gowes, dan biarkan Lokasi Tepat menyala.',
    step: {
      noRestriction: 'Di info aplikasi, atur penghemat baterai ke "Tidak ada pembatasan".',
      autostart: 'Izinkan aplikasi ini mulai otomatis.',
      lock: 'Kunci aplikasi ini di daftar aplikasi terbaru.',
      optimisation: 'Matikan pengoptimalan baterai untuk aplikasi ini.',
      neverSleeping: 'Masukkan ke daftar aplikasi yang tidak pernah ditidurkan.',
      background: 'Di pengaturan baterai aplikasi ini, izinkan aktivitas latar belakang.',
      highPower: 'Izinkan pemakaian daya tinggi di latar belakang.',
      batteryLab: 'Di Battery Lab, matikan manajemen hemat daya untuk aplikasi.',
      phoneMaster: 'Di Phone Master, izinkan aplikasi ini mulai otomatis.',
    },
  },
};

export const en = {
  readiness: {
    title: 'Ready to ride?',
    ready: 'Ready to ride',
    readyHint: 'If you stop and do not respond while recording, {{name}} gets a text.',
    inSettings: "Allow it in your phone's or browser's settings.",
    expired: {
      title: 'Your sign-in has expired',
      remedy: 'Sign in again so that an SOS reaches the server.',
    },
    noContact: { title: 'No emergency contact', remedy: 'Add the person we should alert.' },
    contactUnsent: { title: 'Your contact is not uploaded yet', remedy: 'Find signal before you set off.' },
    noLocation: { title: 'Location is not allowed', remedy: 'Allow it so that help can find you.' },
    coarseLocation: {
      title: 'Location is only approximate',
      remedy: 'Allow precise location so that help can find you.',
    },
    noNotifications: {
      title: 'Notifications are off',
      remedy: 'Turn them on to hear the alarm in your pocket.',
    },
    batterySaver: { title: 'Battery saving is on', remedy: 'It can freeze the app mid-ride. See the steps.' },
    noTransport: {
      title: 'This server sends no SMS',
      remedy: 'Automatic alerts reach only an open app or live page. Share a live link.',
    },
    noEmail: {
      title: 'This server sends only e-mail',
      remedy: "Add your contact's e-mail. Without it, automatic alerts reach only an open app or live page.",
    },
    emailOnly: { title: 'Alerts go by e-mail, not SMS', remedy: 'Send a test to see that it gets noticed.' },
    offline: {
      title: 'No connection to the server',
      remedy: 'Automatic alerts need data. Check your signal and quota.',
    },
  },
  battery: {
    title: 'Battery settings',
    hint: 'Keep the app running with the screen off',
    intro:
      'Many phones freeze apps while the screen is off. A frozen app cannot record, and cannot notice a fall.',
    maker: 'Make of phone',
    other: 'Other',
    namesVary: 'Menu names differ between versions.',
    open: 'Open battery settings',
    iphone: 'Do not swipe this app away during a ride, and leave Precise Location on.',
    step: {
      noRestriction: 'In the app\'s info, set its battery saver to "No restrictions".',
      autostart: 'Allow this app to start automatically.',
      lock: 'Lock this app in the list of recent apps.',
      optimisation: 'Turn off battery optimisation for this app.',
      neverSleeping: 'Add it to the never-sleeping apps.',
      background: "In this app's battery settings, allow background activity.",
      highPower: 'Allow high background power use.',
      batteryLab: 'In Battery Lab, turn off power-saving management for apps.',
      phoneMaster: 'In Phone Master, allow this app to auto-start.',
    },
  },
};
