import { measureProgress } from '@cyclist-safety/shared/calc/splits';
import Share2 from 'lucide-react-native/icons/share-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { NewBadgeCard } from '../components/badges/NewBadgeCard.js';
import { Button, QueryState, Screen } from '../components/index.js';
import { hasData } from '../components/QueryState.js';
import { RideTag } from '../components/rides/RideTag.js';
import { useRideWords } from '../components/rides/useRideWords.js';
import { useRide } from '../data/hooks/useRide.js';
import { Actions } from './RideDetail/Actions.js';
import { Figures } from './RideDetail/Figures.js';
import { Remarks } from './RideDetail/Remarks.js';
import { RideMap } from './RideDetail/RideMap.js';
import { SpeedChart } from './RideDetail/SpeedChart.js';
import { Splits } from './RideDetail/Splits.js';

function Ride({ ride, onMakeCard }) {
  const { t } = useTranslation();
  const { title, when } = useRideWords(ride);
  const progress = useMemo(() => measureProgress(ride.points), [ride.points]);
  return (
    <Screen
      dark
      sos
      title={title}
      subtitle={when}
      footer={<Button icon={Share2} label={t('rides.makeCard')} onPress={onMakeCard} />}
    >
      <NewBadgeCard />
      <RideTag ride={ride} />
      <RideMap ride={ride} />
      <Figures ride={ride} />
      <Remarks ride={ride} />
      <SpeedChart progress={progress} avgKmh={ride.avgKmh} />
      <Splits progress={progress} />
      <Actions ride={ride} />
    </Screen>
  );
}

export function RideDetailScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const query = useRide(params.id);
  if (hasData(query))
    return <Ride ride={query.data} onMakeCard={() => navigation.navigate('RideCard', { id: params.id })} />;
  return (
    <Screen dark sos title={t('rides.untitled')}>
      <QueryState query={query} />
    </Screen>
  );
}
