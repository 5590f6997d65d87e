export const TIME_ZONES = {
  WIB: { label: 'WIB', iana: 'Asia/Jakarta', offsetHours: 7 },
  WITA: { label: 'WITA', iana: 'Asia/Makassar', offsetHours: 8 },
  WIT: { label: 'WIT', iana: 'Asia/Jayapura', offsetHours: 9 },
};

/** The 38 provinces by official code. `lat` and `lng` are the capital's, where a region's map opens. */
export const REGIONS = [
  ['11', 'Aceh', 'WIB', 5.55, 95.32],
  ['12', 'Sumatera Utara', 'WIB', 3.59, 98.67],
  ['13', 'Sumatera Barat', 'WIB', -0.95, 100.36],
  ['14', 'Riau', 'WIB', 0.51, 101.45],
  ['15', 'Jambi', 'WIB', -1.61, 103.61],
  ['16', 'Sumatera Selatan', 'WIB', -2.98, 104.76],
  ['17', 'Bengkulu', 'WIB', -3.8, 102.27],
  ['18', 'Lampung', 'WIB', -5.43, 105.26],
  ['19', 'Kepulauan Bangka Belitung', 'WIB', -2.13, 106.11],
  ['21', 'Kepulauan Riau', 'WIB', 0.92, 104.46],
  ['31', 'DKI Jakarta', 'WIB', -6.18, 106.83],
  ['32', 'Jawa Barat', 'WIB', -6.92, 107.61],
  ['33', 'Jawa Tengah', 'WIB', -6.99, 110.42],
  ['34', 'DI Yogyakarta', 'WIB', -7.8, 110.37],
  ['35', 'Jawa Timur', 'WIB', -7.26, 112.75],
  ['36', 'Banten', 'WIB', -6.12, 106.15],
  ['51', 'Bali', 'WITA', -8.66, 115.22],
  ['52', 'Nusa Tenggara Barat', 'WITA', -8.58, 116.11],
  ['53', 'Nusa Tenggara Timur', 'WITA', -10.17, 123.61],
  ['61', 'Kalimantan Barat', 'WIB', -0.03, 109.33],
  ['62', 'Kalimantan Tengah', 'WIB', -2.21, 113.92],
  ['63', 'Kalimantan Selatan', 'WITA', -3.44, 114.83],
  ['64', 'Kalimantan Timur', 'WITA', -0.5, 117.15],
  ['65', 'Kalimantan Utara', 'WITA', 2.84, 117.37],
  ['71', 'Sulawesi Utara', 'WITA', 1.48, 124.84],
  ['72', 'Sulawesi Tengah', 'WITA', -0.9, 119.87],
  ['73', 'Sulawesi Selatan', 'WITA', -5.14, 119.42],
  ['74', 'Sulawesi Tenggara', 'WITA', -3.98, 122.52],
  ['75', 'Gorontalo', 'WITA', 0.54, 123.06],
  ['76', 'Sulawesi Barat', 'WITA', -2.68, 118.89],
  ['81', 'Maluku', 'WIT', -3.7, 128.18],
  ['82', 'Maluku Utara', 'WIT', 0.73, 127.57],
  ['91', 'Papua', 'WIT', -2.54, 140.71],
  ['92', 'Papua Barat', 'WIT', -0.86, 134.06],
  ['93', 'Papua Selatan', 'WIT', -8.49, 140.4],
  ['94', 'Papua Tengah', 'WIT', -3.37, 135.5],
  ['95', 'Papua Pegunungan', 'WIT', -4.1, 138.94],
  ['96', 'Papua Barat Daya', 'WIT', -0.88, 131.26],
].map(([code, name, zone, lat, lng]) => ({ code, name, zone: TIME_ZONES[zone], lat, lng }));

const byCode = new Map(REGIONS.map((region) => [region.code, region]));

export const isRegionCode = (code) => byCode.has(code);
export const regionOf = (code) => byCode.get(code);

/** The time zone of a province; WIB, where most people live, for a rider who has chosen none. */
export const zoneOfRegion = (code) => byCode.get(code)?.zone ?? TIME_ZONES.WIB;
