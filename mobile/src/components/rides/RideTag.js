import CloudOff from 'lucide-react-native/icons/cloud-off';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { findUnsentRide } from '../../runtime/rides/createRides.js';
import { Tag } from '../Tag.js';

/** Says that the server does not have a ride yet, or that it is a co-rider's. */
export function RideTag({ ride }) {
  const { t } = useTranslation();
  const status = useSelector((state) => findUnsentRide(state, ride.id)?.status);
  if (status)
    return (
      <Tag
        kind={status === 'refused' ? 'danger' : 'warning'}
        icon={CloudOff}
        label={t(`rides.upload.${status}`)}
      />
    );
  return ride.taggedByName ? (
    <Tag icon={Users} label={t('rides.taggedBy', { name: ride.taggedByName })} />
  ) : null;
}
