import { useTranslation } from 'react-i18next';
import { Button, Row, Sheet } from '../index.js';
import { RouteMap } from './RouteMap.js';
import { WaypointRow } from './WaypointList.js';

/** One waypoint on the map, with steps to its neighbours along the route. */
export function WaypointSheet({ selectedId, onClose, ...route }) {
  const { t } = useTranslation();
  const { waypoints, regionCode, onSelect } = route;
  const index = Math.max(
    0,
    waypoints.findIndex(({ id }) => id === selectedId),
  );
  const stepTo = (neighbour) => ({ disabled: !neighbour, onPress: () => onSelect(neighbour.id) });

  return (
    <Sheet title={t('briefing.route')} onClose={onClose}>
      <WaypointRow waypoint={waypoints[index]} regionCode={regionCode} />
      <RouteMap {...route} selected={waypoints[index]} />
      <Row gap={8}>
        <Button
          small
          grow
          variant="secondary"
          label={t('briefing.previous')}
          {...stepTo(waypoints[index - 1])}
        />
        <Button small grow variant="solid" label={t('briefing.next')} {...stepTo(waypoints[index + 1])} />
      </Row>
    </Sheet>
  );
}
