import { regionOf } from '@cyclist-safety/shared/constants/regions';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { NewBadgeCard } from '../components/badges/NewBadgeCard.js';
import { IconButton, Screen } from '../components/index.js';
import { StartRide } from '../components/recording/StartRide.js';
import { useRider } from '../data/hooks/useRider.js';
import { useUser } from '../data/hooks/useUser.js';
import { Dashboard } from './Home/Dashboard.js';
import { LastRide } from './Home/LastRide.js';
import { RideLinks } from './Home/RideLinks.js';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { queries } = useRider();
  const { regionCode } = useUser();
  return (
    <Screen
      title={t('tabs.ride')}
      subtitle={regionOf(regionCode)?.name}
      onRefresh={() => queries.refresh(['hazards', 'events', 'streaks', 'rides', 'achievements'])}
      actions={
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <Dashboard />
      <StartRide />
      <NewBadgeCard />
      <LastRide />
      <RideLinks />
    </Screen>
  );
}
