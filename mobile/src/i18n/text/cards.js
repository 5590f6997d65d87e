export const id = {
  error: { disk_full: 'Penyimpanan ponsel penuh. Kosongkan sedikit ruang, lalu coba lagi.' },
};

export const en = {
  error: { disk_full: 'Your phone’s storage is full. Free some space, then try again.' },
};
