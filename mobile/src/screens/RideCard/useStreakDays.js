import { isFullRide } from '@cyclist-safety/shared/calc/rideTotals';
import { streakLengthOn } from '@cyclist-safety/shared/calc/streak';
import { contract } from '@cyclist-safety/shared/contract';
import { useApiQuery } from '../../data/hooks/useApi.js';
import { usePendingWrites } from '../../data/hooks/usePendingWrites.js';
import { rideUpload } from '../../data/writes/rides.js';

/** The streak on a ride's day. Unsent rides count, since a card is often made before its ride has uploaded. */
export function useStreakDays({ localDate }) {
  const streak = useApiQuery(contract.streaks.mine).data;
  const unsentDates = usePendingWrites(rideUpload)
    .map(({ payload }) => payload.ride)
    .filter((ride) => isFullRide(ride) && !ride.unrankedReason)
    .map((ride) => ride.localDate);
  return streak ? streakLengthOn(localDate, streak, unsentDates) : 0;
}
