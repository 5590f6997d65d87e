import { haversineM } from '@cyclist-safety/shared/calc/geo';
import { REGIONS } from '@cyclist-safety/shared/constants/regions';
import { villageAt, villageCount } from '@cyclist-safety/shared/places/placeTable';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { lacksRealData } from '../../packages/shared/test/realData.js';
import { readReferencePlaces } from '../test/support/referencePlaces.js';
import { placeTable } from './placeData.js';
import { nearestPlace } from './places.js';
import { searchPlaces } from './searchPlaces.js';

const villages = Array.from({ length: villageCount(placeTable) }, (_, index) => villageAt(placeTable, index));
const shareOf = (items, holds) => items.filter(holds).length / items.length;

describe('the nearest place', () => {
  test('the table has over 83,000 villages in all 38 provinces', () => {
    expect(villages.length).toBeGreaterThan(83_000);
    expect(new Set(villages.map(({ regionCode }) => regionCode))).toEqual(
      new Set(REGIONS.map(({ code }) => code)),
    );
  });

  test('each provincial capital lies in its province', () => {
    expect(REGIONS.map((capital) => nearestPlace(capital).regionCode)).toEqual(
      REGIONS.map(({ code }) => code),
    );
  });

  test.each([
    ['Ketapang port', -8.143, 114.4, '35', 'Asia/Jakarta'],
    ['Gilimanuk, across the strait', -8.1626, 114.437, '51', 'Asia/Makassar'],
    ['Batam', 1.13, 104.05, '21', 'Asia/Jakarta'],
    ['the border post at Entikong', 0.98, 110.35, '61', 'Asia/Jakarta'],
    ['Sabang', 5.89, 95.32, '11', 'Asia/Jakarta'],
    ['Timika', -4.55, 136.89, '94', 'Asia/Jayapura'],
  ])('%s', (_, lat, lng, regionCode, timeZone) => {
    expect(nearestPlace({ lat, lng })).toMatchObject({ regionCode, timeZone });
  });

  test.each([
    ['Singapore', 1.29, 103.85],
    ['Kuching', 1.55, 110.35],
    ['Tawau', 4.26, 117.89],
    ['Dili', -8.56, 125.57],
    ['Vanimo', -2.69, 141.3],
    ['0, 0', 0, 0],
    ['the North Pole', 90, 110],
  ])('%s is outside Indonesia', (_, lat, lng) => {
    expect(nearestPlace({ lat, lng })).toBeNull();
  });

  test('agrees with a scan of every village', () => {
    const shift = fc.integer({ min: -300, max: 300 }).map((steps) => steps / 10_001);
    fc.assert(
      fc.property(fc.noBias(fc.nat(villages.length - 1)), shift, shift, (index, north, east) => {
        const point = { lat: villages[index].lat + north, lng: villages[index].lng + east };
        const leastM = villages.reduce(
          (least, village) => Math.min(least, haversineM(point, village)),
          Infinity,
        );
        expect(haversineM(point, nearestPlace(point).centre)).toBeCloseTo(leastM, 0);
      }),
      { seed: 38, numRuns: 30 },
    );
  });
});

describe('search', () => {
  test.each([
    ['  BANDUNG ', '31', 'Kota Bandung'],
    ['Kab. Bandung', '31', 'Kabupaten Bandung'],
    ['kab.bogor', '31', 'Kabupaten Bogor'],
    ['kota malang', '31', 'Kota Malang'],
    ['Kota Administrasi Jakarta Selatan', '51', 'Kota Jakarta Selatan'],
    ['kota gede', '34', 'Kotagede'],
    ['kebonjeruk', '31', 'Kebon Jeruk'],
    ['gunung kidul', '31', 'Kabupaten Gunungkidul'],
    ['Jogja', '31', 'Kota Yogyakarta'],
    ['Djogdjakarta', '31', 'Kota Yogyakarta'],
    ['solo', '73', 'Kota Surakarta'],
    ['tangsel', '31', 'Kota Tangerang Selatan'],
    ['purwokerto', '33', 'Purwokerto Barat'],
    ['lombok', '31', 'Kabupaten Lombok Barat'],
    ['cikarang', '31', 'Cikarang Barat'],
    ['Jabar', '31', 'Jawa Barat'],
    ['denp', '31', 'Kota Denpasar'],
    ['surabya', '31', 'Kota Surabaya'],
    ['semarnag', '31', 'Kota Semarang'],
    ['yogjakarta', '31', 'Kota Yogyakarta'],
    ['balikpappan', '31', 'Kota Balikpapan'],
    ['Ubúd, Bali, Indonesia', '31', 'Ubud'],
    ['gn kidul', '31', 'Kabupaten Gunungkidul'],
    ['Tj. Priok', '31', 'Tanjung Priok'],
    ['Ps. Minggu', '31', 'Pasar Minggu'],
    ['pd labu', '31', 'Pondok Labu'],
    ['Jalan Raya Ubud 8, Ubud, Gianyar', '31', 'Ubud'],
    ['Jl. Cikini Raya No.73, RT.8/RW.2, Cikini, Kec. Menteng, DKI Jakarta 10330', '51', 'Cikini'],
    ['Jalan Cagak, Subang', '31', 'Jalancagak'],
  ])('"%s" from region %s finds %s first', (typed, regionCode, name) => {
    expect(searchPlaces(typed, regionCode)[0].name).toBe(name);
  });

  test('namesakes are told apart by the region, or by the words that follow', () => {
    const firstWithin = (...search) => searchPlaces(...search)[0].within;
    expect(firstWithin('depok', '31')).toBe('Jawa Barat');
    expect(firstWithin('depok', '34')).toBe('Kabupaten Sleman, DI Yogyakarta');
    expect(firstWithin('Depok, Kab. Sleman', '32')).toBe('Kabupaten Sleman, DI Yogyakarta');
    expect(firstWithin('depok jogja', '32')).toBe('Kabupaten Sleman, DI Yogyakarta');
    for (const code of ['12', '32', '73']) expect(searchPlaces('sukamaju', code)[0].regionCode).toBe(code);
  });

  test.each(['', 'a', '%_', '🚲', 'xqzxqzxqz'])('"%s" finds nothing', (typed) => {
    expect(searchPlaces(typed, '31')).toEqual([]);
  });
});

describe.skipIf(lacksRealData)("against the ministry's list", () => {
  let reference;
  beforeAll(() => void (reference = readReferencePlaces()));

  test('villages lie in Indonesia, in the right province and near a name', () => {
    const found = reference.village.map((village) => [village, nearestPlace(village)]);
    expect(shareOf(found, ([, place]) => place)).toBeGreaterThan(0.9999);
    expect(shareOf(found, ([village, place]) => place?.regionCode === village.regionCode)).toBeGreaterThan(
      0.997,
    );
    expect(shareOf(found, ([, place]) => place?.distanceM < 4700)).toBeGreaterThan(0.95);
  });

  test('every regency and city is the first answer to its official name, from any region', () => {
    const missed = reference.regency.filter(({ name, regionCode }) => {
      const [first] = searchPlaces(name, '32');
      return first?.regionCode !== regionCode || !['city', 'regency'].includes(first.kind);
    });
    expect(missed).toEqual([]);
  });
});
