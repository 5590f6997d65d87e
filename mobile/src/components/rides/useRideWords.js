import { TIME_ZONES } from '@cyclist-safety/shared/constants/regions';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';

/** A ride's title, its start by the clock of the place where it began, and its three main figures. */
export function useRideWords(ride) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = TIME_ZONES[ride.zoneLabel];
  return {
    title: ride.title || t('rides.untitled'),
    when: `${format.date(ride.startedAt, zone)} · ${format.time(ride.startedAt, zone)}`,
    figures: [
      { label: t('rides.distance'), value: format.km(ride.distanceM) },
      { label: t('rides.movingTime'), value: format.stopwatch(ride.movingSec) },
      { label: t('rides.average'), value: format.number(ride.avgKmh, 1) },
    ],
  };
}
