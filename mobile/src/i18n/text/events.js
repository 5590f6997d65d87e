export const id = {
  problem: {
    noRoute: 'Rute perlu minimal dua titik dan panjang 100 m.',
    brokenLine: 'Garis rute rusak. Gambar ulang rutenya.',
    routeTooLong: 'Rute paling panjang 1.500 km.',
  },
};

export const en = {
  problem: {
    noRoute: 'A route needs at least two points and 100 m.',
    brokenLine: 'The route line is broken. Draw it again.',
    routeTooLong: 'A route can be at most 1,500 km.',
  },
};
