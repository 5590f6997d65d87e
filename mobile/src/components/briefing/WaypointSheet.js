import { contract } from '@cyclist-safety/shared/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../data/hooks/useApi.js';
import { Button, Row, Sheet, Text } from '../index.js';
import { RouteMap } from './RouteMap.js';
import { WaypointRow } from './WaypointList.js';

// It says what a pin cannot, such as the side of the road.
function ReporterNote({ id }) {
  const note = useApiQuery(contract.hazards.get, { params: { id } }).data?.note;
  return note ? <Text variant="small">{note}</Text> : null;
}

/** One waypoint on the map, with steps to its neighbours along the route. */
export function WaypointSheet({ selectedId, onClose, ...route }) {
  const { t } = useTranslation();
  const { waypoints, regionCode, onSelect } = route;
  const index = Math.max(
    0,
    waypoints.findIndex(({ id }) => id === selectedId),
  );
  const waypoint = waypoints[index];
  const stepTo = (neighbour) => ({ disabled: !neighbour, onPress: () => onSelect(neighbour.id) });

  return (
    <Sheet title={t('briefing.route')} onClose={onClose}>
      <WaypointRow waypoint={waypoint} regionCode={regionCode} />
      {waypoint.hazardId && <ReporterNote id={waypoint.hazardId} />}
      <RouteMap {...route} selected={waypoint} />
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
