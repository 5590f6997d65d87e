import { routeOfRide } from '@cyclist-safety/shared/calc/routeOfRide';
import { routeLine } from '@cyclist-safety/shared/schemas/routeLine';
import { toGpx } from '@cyclist-safety/shared/text/gpx';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ask, Card, ListRow, toast } from '../../components/index.js';
import { RouteNameSheet } from '../../components/rides/RouteNameSheet.js';
import { useRideWords } from '../../components/rides/useRideWords.js';
import { useRider } from '../../data/hooks/useRider.js';
import { useSaveRoute } from '../../data/hooks/useRoutes.js';
import { shareFile } from '../../device/share.js';
import { newId } from '../../lib/newId.js';

export function Actions({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rides } = useRider();
  const saveRoute = useSaveRoute();
  const { title } = useRideWords(ride);
  const [route, setRoute] = useState(null);

  function offerRoute() {
    const line = routeOfRide(ride.points);
    if (routeLine.safeParse(line.polyline).success) setRoute({ ...line, id: newId() });
    else toast(t('rides.unfitForRoute'));
  }

  async function keepRoute(name) {
    await saveRoute({ ...route, name });
    navigation.navigate('SavedRoute', { id: route.id });
  }

  const exportGpx = () =>
    shareFile({
      name: `${t('rides.fileName', { date: ride.localDate })}.gpx`,
      type: 'application/gpx+xml',
      text: toGpx({ title, points: ride.points }),
    });

  async function remove() {
    const question = {
      title: t('rides.deleteTitle'),
      message: t('rides.deleteMessage'),
      yes: t('common.delete'),
      danger: true,
    };
    if (!(await ask(question))) return;
    await rides.remove(ride.id);
    navigation.goBack();
  }

  return (
    <Card>
      {ride.points.length > 1 && (
        <>
          <ListRow
            icon={Bookmark}
            title={t('rides.saveRoute')}
            hint={t('rides.saveRouteHint')}
            onPress={offerRoute}
          />
          <ListRow
            icon={Download}
            title={t('rides.exportGpx')}
            hint={t('rides.exportGpxHint')}
            onPress={exportGpx}
          />
        </>
      )}
      <ListRow icon={Trash} kind="danger" title={t('rides.delete')} onPress={remove} />
      {route && (
        <RouteNameSheet
          title={t('rides.saveRoute')}
          name={title}
          note={route.isPartial && t('rides.partialRoute')}
          onSave={keepRoute}
          onClose={() => setRoute(null)}
        />
      )}
    </Card>
  );
}
