export const id = {
  goneTitle: 'Rute tidak tersedia',
  gone: 'Pemiliknya sudah menutup tautan ini, atau tautannya tidak lengkap.',
  kind: 'Rute sepeda',
  map: 'Peta rute',
  hiddenEnds:
    'Awal dan akhir rute disembunyikan demi privasi. Kilometer dihitung sepanjang bagian yang tampil.',
  allHidden: 'Seluruh rute ini dekat dengan awal atau akhirnya, sehingga disembunyikan demi privasi.',
  warnings: 'Bahaya di rute ini',
  noWarnings: 'Tidak ada bahaya yang dilaporkan di bagian yang tampil.',
  types: { accident_prone: 'Rawan kecelakaan', pothole: 'Jalan berlubang' },
  where: (place, km) => `dekat ${place}, km ${km}`,
};

export const en = {
  goneTitle: 'Route not available',
  gone: 'Its owner has ended this link, or the link is incomplete.',
  kind: 'Cycling route',
  map: 'Map of the route',
  hiddenEnds: 'The start and finish are hidden for privacy. Kilometres are counted along the part shown.',
  allHidden: 'All of this route is near its start or finish, so it is hidden for privacy.',
  warnings: 'Hazards on this route',
  noWarnings: 'No reported hazards on the part shown.',
  types: { accident_prone: 'Accident-prone', pothole: 'Pothole' },
  where: (place, km) => `near ${place}, km ${km}`,
};
