import { regionOf } from '@cyclist-safety/shared/constants/regions';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, ListRow, Screen } from '../components/index.js';
import { StartRide } from '../components/recording/StartRide.js';
import { useUser } from '../data/hooks/useUser.js';
import { Dashboard } from './Home/Dashboard.js';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { regionCode } = useUser();
  return (
    <Screen
      title={t('tabs.ride')}
      subtitle={regionOf(regionCode)?.name}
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
      <Card>
        <ListRow
          icon={Route}
          title={t('planner.title')}
          hint={t('planner.hint')}
          onPress={() => navigation.navigate('Planner')}
        />
      </Card>
    </Screen>
  );
}
