import { useTranslation } from 'react-i18next';
import { ListRow, Tag } from '../index.js';
import { PinIcon } from '../map/PinMarks.js';
import { ShortList } from './ShortList.js';
import { describeWaypoint, pinOf } from './waypointLooks.js';

export function WaypointRow({ waypoint, regionCode, onPress }) {
  const { t } = useTranslation();
  const { title, hint } = describeWaypoint(waypoint, regionCode);
  const pin = pinOf(waypoint);
  const news = waypoint.isNew ? t('briefing.new') : null;
  return (
    <ListRow
      {...{ title, hint, onPress }}
      label={[pin.text, title, hint, news].filter(Boolean).join(', ')}
      leading={<PinIcon pin={pin} size={34} />}
      trailing={news && <Tag kind="warning" label={news} style={{ alignSelf: 'center' }} />}
    />
  );
}

export const WaypointList = ({ waypoints, regionCode, onSelect }) => (
  <ShortList
    waypoints={waypoints}
    renderItem={(waypoint) => (
      <WaypointRow key={waypoint.id} {...{ waypoint, regionCode }} onPress={() => onSelect(waypoint.id)} />
    )}
  />
);
