import { regionOf } from '@cyclist-safety/shared/constants/regions';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ChipChoice, IconButton, Screen } from '../components/index.js';
import { useUser } from '../data/hooks/useUser.js';
import { OwnEvents, UpcomingEvents } from './Events/EventLists.js';

export function EventsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const shown = route.params?.list === 'mine' ? 'mine' : 'upcoming';
  const List = shown === 'mine' ? OwnEvents : UpcomingEvents;
  const options = ['upcoming', 'mine'].map((value) => ({ value, label: t(`events.list.${value}`) }));

  return (
    <Screen
      scroll={false}
      title={t('tabs.events')}
      subtitle={regionOf(useUser().regionCode)?.name}
      actions={
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('events.request')}
          onPress={() => navigation.navigate('RequestEvent')}
        />
      }
    >
      <List
        header={
          <ChipChoice
            label={t('tabs.events')}
            options={options}
            value={shown}
            onChange={(list) => navigation.setParams({ list })}
          />
        }
      />
    </Screen>
  );
}
