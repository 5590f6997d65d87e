export const id = {
  otherLanguage: { code: 'en', name: 'English' },
  loading: 'Memuat…',
  unreachableTitle: 'Tidak ada koneksi',
  unreachable: 'Perangkat Anda tidak bisa menghubungi server. Periksa sinyal dan kuota Anda.',
  retry: 'Coba lagi',
};

export const en = {
  otherLanguage: { code: 'id', name: 'Indonesia' },
  loading: 'Loading…',
  unreachableTitle: 'No connection',
  unreachable: 'Your device cannot reach the server. Check your signal and data quota.',
  retry: 'Try again',
};
