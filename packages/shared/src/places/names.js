const OLD_SPELLINGS = { oe: 'u', dj: 'j', tj: 'c' };
const ABBREVIATIONS = {
  gn: 'gunung',
  kmp: 'kampung',
  kp: 'kampung',
  pd: 'pondok',
  ps: 'pasar',
  tg: 'tanjung',
  tj: 'tanjung',
};
const ABBREVIATED = new RegExp(`\\b(${Object.keys(ABBREVIATIONS).join('|')})\\b`, 'g');

/** The words of a name, without case, accents, punctuation, abbreviations or the spelling of before 1972. */
export const wordsOf = (name) =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’`]/g, '')
    .replace(ABBREVIATED, (short) => ABBREVIATIONS[short])
    .replace(/oe|dj|tj/g, (old) => OLD_SPELLINGS[old])
    .replace(/\bkep\./g, 'kepulauan ')
    .match(/[a-z0-9]+/g) ?? [];

const EVERYDAY_NAMES = {
  Aceh: ['NAD', 'Nanggroe Aceh Darussalam'],
  'Sumatera Utara': ['Sumut', 'Sumatra Utara', 'North Sumatra'],
  'Sumatera Barat': ['Sumbar', 'Sumatra Barat', 'West Sumatra'],
  'Sumatera Selatan': ['Sumsel', 'Sumatra Selatan', 'South Sumatra'],
  'Kepulauan Bangka Belitung': ['Babel', 'Bangka Belitung'],
  'Kepulauan Riau': ['Kepri', 'Riau Islands'],
  'DKI Jakarta': ['Jakarta', 'Jkt', 'DKI', 'Daerah Khusus Jakarta', 'Daerah Khusus Ibukota Jakarta'],
  'Jawa Barat': ['Jabar', 'West Java'],
  'Jawa Tengah': ['Jateng', 'Central Java'],
  'DI Yogyakarta': ['Yogyakarta', 'Jogja', 'Jogjakarta', 'DIY', 'Daerah Istimewa Yogyakarta'],
  'Jawa Timur': ['Jatim', 'East Java'],
  'Nusa Tenggara Barat': ['NTB', 'West Nusa Tenggara'],
  'Nusa Tenggara Timur': ['NTT', 'East Nusa Tenggara'],
  'Kalimantan Barat': ['Kalbar', 'West Kalimantan'],
  'Kalimantan Tengah': ['Kalteng', 'Central Kalimantan'],
  'Kalimantan Selatan': ['Kalsel', 'South Kalimantan'],
  'Kalimantan Timur': ['Kaltim', 'East Kalimantan'],
  'Kalimantan Utara': ['Kaltara', 'North Kalimantan'],
  'Sulawesi Utara': ['Sulut', 'North Sulawesi'],
  'Sulawesi Tengah': ['Sulteng', 'Central Sulawesi'],
  'Sulawesi Selatan': ['Sulsel', 'South Sulawesi'],
  'Sulawesi Tenggara': ['Sultra', 'Southeast Sulawesi'],
  'Sulawesi Barat': ['Sulbar', 'West Sulawesi'],
  'Maluku Utara': ['Malut', 'North Maluku'],
  'Papua Barat': ['Pabar', 'West Papua'],
  'Papua Selatan': ['South Papua'],
  'Papua Tengah': ['Central Papua'],
  'Papua Pegunungan': ['Highland Papua'],
  'Papua Barat Daya': ['PBD', 'Southwest Papua'],
  'Kota Jakarta Pusat': ['Jakpus', 'Central Jakarta'],
  'Kota Jakarta Utara': ['Jakut', 'North Jakarta'],
  'Kota Jakarta Barat': ['Jakbar', 'West Jakarta'],
  'Kota Jakarta Selatan': ['Jaksel', 'South Jakarta'],
  'Kota Jakarta Timur': ['Jaktim', 'East Jakarta'],
  'Kota Tangerang Selatan': ['Tangsel', 'South Tangerang'],
  'Kota Bandung': ['Bdg'],
  'Kabupaten Bandung Barat': ['KBB'],
  'Kota Semarang': ['Smg'],
  'Kota Surakarta': ['Solo'],
  'Kota Yogyakarta': ['Jogja', 'Jogjakarta', 'Yogya', 'Jogya'],
  'Kota Surabaya': ['Sby', 'Suroboyo'],
  'Kota Makassar': ['Makasar', 'Ujung Pandang'],
  'Kota Pematangsiantar': ['Siantar'],
};

/** A place's official name, then what else people call it. */
export const namesOf = (official) => [official, ...(EVERYDAY_NAMES[official] ?? [])];

/** Whether one of a place's names has words that begin with what was typed, whatever its spacing. */
export function answersTo(official, typed) {
  const start = wordsOf(typed).join('');
  return namesOf(official)
    .map(wordsOf)
    .some((words) => words.some((_, first) => words.slice(first).join('').startsWith(start)));
}
