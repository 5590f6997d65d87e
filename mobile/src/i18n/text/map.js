export const id = {
  map: {
    zoomIn: 'Perbesar peta',
    zoomOut: 'Perkecil peta',
    locate: 'Tampilkan posisi saya',
    you: 'Posisi Anda',
    search: 'Cari tempat',
    clearSearch: 'Hapus pencarian',
    credit: 'Data tempat: idn-area-data (ODbL) dan geografis',
    noPlaceTitle: 'Tempat tidak ditemukan',
    noPlaceHint: 'Coba nama kota, kecamatan, kelurahan, atau desa. Jalan dan gedung tidak terdaftar.',
    kind: {
      province: 'Provinsi',
      city: 'Kota di {{within}}',
      regency: 'Kabupaten di {{within}}',
      district: 'Kecamatan di {{within}}',
      village: '{{within}}',
    },
  },
  locate: {
    denied: 'Akses lokasi tidak diizinkan.',
    noFix: 'Posisi Anda tidak ditemukan. Pastikan lokasi menyala.',
    abroad: 'Anda sedang di luar Indonesia.',
  },
  detectRegion: {
    button: 'Pakai lokasi saya',
    found: 'Anda berada di {{region}}.',
    pick: '{{reason}} Pilih provinsi dari daftar.',
  },
  error: { outside_indonesia: 'Lokasi ini di luar Indonesia.' },
};

export const en = {
  map: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    locate: 'Show my position',
    you: 'Your position',
    search: 'Search places',
    clearSearch: 'Clear the search',
    credit: 'Place data: idn-area-data (ODbL) and geografis',
    noPlaceTitle: 'No place found',
    noPlaceHint: 'Try a city, district or village. Streets and buildings are not listed.',
    kind: {
      province: 'Province',
      city: 'City in {{within}}',
      regency: 'Regency in {{within}}',
      district: 'District in {{within}}',
      village: '{{within}}',
    },
  },
  locate: {
    denied: 'Location access is not allowed.',
    noFix: 'Your position could not be found. Check that location is on.',
    abroad: 'You are outside Indonesia.',
  },
  detectRegion: {
    button: 'Use my location',
    found: 'You are in {{region}}.',
    pick: '{{reason}} Choose a province from the list.',
  },
  error: { outside_indonesia: 'This place is outside Indonesia.' },
};
