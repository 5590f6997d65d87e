import { toKm } from '../calc/units.js';

const LONG_RIDE_M = 50_000;

const kmsOf = (passes, type) => passes.filter((pass) => pass.type === type).map(({ atKm }) => atKm);
const always = () => ({});

/** Like `WARNING_RULES`, and their `ride` also has the `warnings`. What is particular to this ride comes first. */
export const ETIQUETTE_RULES = {
  hydration_regroup: {
    lesson: 'group_riding',
    find: ({ route }) => Math.round(route.lengthM) > LONG_RIDE_M && { lengthKm: toKm(route.lengthM) },
  },
  single_file: {
    lesson: 'group_riding',
    find({ hazardPasses }) {
      const kms = kmsOf(hazardPasses, 'accident_prone');
      return kms.length > 0 && { kms };
    },
  },
  call_out_potholes: {
    lesson: 'group_riding',
    find: ({ hazardPasses }) => ({ kms: kmsOf(hazardPasses, 'pothole') }),
  },
  stay_together: {
    lesson: 'night_riding',
    find: ({ warnings }) => warnings.some(({ code }) => code.startsWith('dark_')) && {},
  },
  two_abreast: { lesson: 'legal_rights', find: always },
  hand_signals: { lesson: 'group_riding', find: always },
  last_rider: { lesson: 'group_riding', find: ({ stops }) => ({ kms: stops.map(({ atM }) => toKm(atM)) }) },
};
