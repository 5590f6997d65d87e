import { useTranslation } from 'react-i18next';
import { PictureScreen } from '../components/pictures/PictureScreen.js';
import { useRide } from '../data/hooks/useRide.js';
import { CardEditor } from './RideCard/CardEditor.js';
import { useChoices } from './RideCard/useChoices.js';

const WAITING = {};

export function RideCardScreen({ route }) {
  const { t } = useTranslation();
  const query = useRide(route.params.id);
  const [choices, choose] = useChoices();
  return (
    <PictureScreen title={t('cards.title')} query={choices ? query : WAITING}>
      {(ride, kit) => <CardEditor key={ride.id} {...{ kit, ride, choices, choose }} />}
    </PictureScreen>
  );
}
