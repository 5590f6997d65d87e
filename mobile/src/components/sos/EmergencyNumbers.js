import { EMERGENCY_NUMBERS } from '@cyclist-safety/shared/constants/sos';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { useRider } from '../../data/hooks/useRider.js';
import { ListRow } from '../index.js';

const ICONS = { police: Siren, ambulance: Ambulance, general: Phone };

export function EmergencyNumbers({ services }) {
  const { t } = useTranslation();
  const { sos, device } = useRider();

  function call(number) {
    sos.silence();
    return device.openUrl(`tel:${number}`);
  }

  return services.map((service) => (
    <ListRow
      key={service}
      icon={ICONS[service]}
      kind="danger"
      title={t('sos.call', { number: EMERGENCY_NUMBERS[service] })}
      hint={t(`sos.service.${service}`)}
      onPress={() => call(EMERGENCY_NUMBERS[service])}
    />
  ));
}
