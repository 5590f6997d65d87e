import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../components/index.js';
import { LiveShareRow } from '../../components/live/LiveShareRow.js';

export function RideLinks() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Card>
      <LiveShareRow />
      <ListRow
        icon={Route}
        title={t('planner.title')}
        hint={t('planner.hint')}
        onPress={() => navigate('Planner')}
      />
      <ListRow icon={Bookmark} title={t('routes.title')} onPress={() => navigate('SavedRoutes')} />
      <ListRow icon={Bike} title={t('rides.history')} onPress={() => navigate('RideHistory')} />
    </Card>
  );
}
