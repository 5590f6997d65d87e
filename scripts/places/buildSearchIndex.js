import { haversineM } from '@cyclist-safety/shared/calc/geo';
import { REGIONS } from '@cyclist-safety/shared/constants/regions';
import { namesOf } from '@cyclist-safety/shared/places/names';
import { villageAt, villageCount, withoutRank } from '@cyclist-safety/shared/places/placeTable';
import { packSearchIndex } from '@cyclist-safety/shared/places/searchIndex';
import { centreOf, groupBy } from './readVillages.js';

// A village's own point, because the middle of an island regency is at sea.
function heartOf(villages) {
  const centre = centreOf(villages);
  const { lat, lng } = villages.reduce((best, each) =>
    haversineM(each, centre) < haversineM(best, centre) ? each : best,
  );
  return { lat, lng };
}

const COMPASS_WORD = / (Utara|Selatan|Barat|Timur|Tengah|Pusat)$/;

// Large towns such as Purwokerto and Cikarang exist only as districts with a compass word.
function districtNames({ name, parent }, areas) {
  const town = name.replace(COMPASS_WORD, '');
  const siblings =
    town === name
      ? []
      : areas.filter((area) => area.parent === parent && area.name.replace(COMPASS_WORD, '') === town);
  const isNamed = withoutRank(areas[parent].name) === town || siblings.some((area) => area.name === town);
  return siblings.length > 1 && siblings.every((area) => area.name >= name) && !isNamed
    ? [name, town]
    : [name];
}

export function buildSearchIndex(table) {
  const villages = Array.from({ length: villageCount(table) }, (_, index) => villageAt(table, index));
  const areas = REGIONS.map(({ name, code, lat, lng }) => ({
    kind: 'province',
    name,
    regionCode: code,
    lat,
    lng,
    parent: null,
  }));
  const addArea = (kind, name, members, parent) =>
    areas.push({ kind, name, regionCode: members[0].regionCode, ...heartOf(members), parent }) - 1;

  for (const inRegency of groupBy(villages, ({ regency }) => regency)) {
    const [{ regency, regionCode }] = inRegency;
    const province = REGIONS.findIndex(({ code }) => code === regionCode);
    const parent = addArea(regency.startsWith('Kota ') ? 'city' : 'regency', regency, inRegency, province);
    for (const inDistrict of groupBy(inRegency, ({ district }) => district)) {
      const area = addArea('district', inDistrict[0].district, inDistrict, parent);
      for (const village of inDistrict) village.area = area;
    }
  }

  return packSearchIndex(areas, [
    ...areas.map((each, area) => ({
      names: each.kind === 'district' ? districtNames(each, areas) : namesOf(each.name).map(withoutRank),
      area,
    })),
    ...villages.map(({ village, area }) => ({ names: [village], area })),
  ]);
}
