import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { Button, Notice, QueryState, Screen } from '../components/index.js';
import { hasData } from '../components/QueryState.js';
import { WarningList } from '../components/rides/WarningList.js';
import { useSavedRoute } from '../data/hooks/useRoutes.js';
import { useFormat } from '../hooks/useFormat.js';
import { useStartGuidedRide } from '../hooks/useStartGuidedRide.js';
import { Actions } from './SavedRoute/Actions.js';
import { ReplayMap } from './SavedRoute/ReplayMap.js';

export function SavedRouteScreen({ route: { params } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const startGuidedRide = useStartGuidedRide();
  const query = useSavedRoute(params.id);
  const { name, lengthM, points, polyline, turns, warnings } = hasData(query) ? query.data : {};
  const ride = () => startGuidedRide({ polyline, turns, warnings, routeId: params.id });

  return (
    <Screen
      sos
      title={name ?? t('routes.one')}
      subtitle={points && format.distance(lengthM)}
      footer={points && <Button icon={Navigation} label={t('routes.ride')} onPress={ride} />}
    >
      <QueryState query={query}>
        {(route) => (
          <>
            <ReplayMap points={points} warnings={warnings} />
            {warnings ? (
              <WarningList warnings={warnings} />
            ) : (
              <Notice kind="warning" message={t('routes.unchecked')} />
            )}
            <Actions route={route} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
