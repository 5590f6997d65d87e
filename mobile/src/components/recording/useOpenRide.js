import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat.js';
import { selectRideStatus } from '../../store/recording.js';

/** The state of the current ride in a line of words, and the way to its screen. */
export function useOpenRide() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const status = useSelector(selectRideStatus);
  const km = useSelector((state) => format.km(state.recording.distanceM));
  return {
    status,
    words: status === 'idle' ? null : t(`record.strip.${status}`, { km }),
    open: () => navigation.navigate(status === 'finished' ? 'RideSummary' : 'Record'),
  };
}
