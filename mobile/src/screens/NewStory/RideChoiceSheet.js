import Bike from 'lucide-react-native/icons/bike';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, QueryState, Sheet } from '../../components/index.js';
import { useRideHistory } from '../../data/hooks/useRideHistory.js';
import { useFormat } from '../../hooks/useFormat.js';

const RIDES_OFFERED = 8;

export function RideChoiceSheet({ onChoose, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { list, rides } = useRideHistory();
  return (
    <Sheet title={t('stories.whichRide')} onClose={onClose}>
      {rides.slice(0, RIDES_OFFERED).map((ride) => (
        <ListRow
          key={ride.id}
          icon={Bike}
          title={ride.title}
          hint={`${format.date(ride.startedAt)} · ${format.distance(ride.distanceM)}`}
          onPress={() => onChoose(ride.id)}
        />
      ))}
      {rides.length === 0 && (
        <QueryState query={list}>
          {() => <EmptyState icon={Bike} title={t('stories.noRides')} hint={t('stories.noRidesHint')} />}
        </QueryState>
      )}
    </Sheet>
  );
}
