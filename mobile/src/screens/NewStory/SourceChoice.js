import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ListRow } from '../../components/index.js';
import { PHOTO_SOURCES } from '../../components/media/PhotoField.js';
import { useRider } from '../../data/hooks/useRider.js';
import { RideChoiceSheet } from './RideChoiceSheet.js';

/** The composer's first step. A ride card comes back from the card editor, as this screen's `photoId`. */
export function SourceChoice({ onPhoto }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uploads } = useRider();
  const [isChoosingRide, setIsChoosingRide] = useState(false);

  function openCard(id) {
    setIsChoosingRide(false);
    navigation.replace('RideCard', { id });
  }

  return (
    <>
      <EmptyState icon={ImagePlus} title={t('stories.chooseTitle')} hint={t('stories.audience')} />
      <Card>
        {PHOTO_SOURCES.map(([source, icon]) => (
          <ListRow
            key={source}
            icon={icon}
            title={t(`photo.${source}`)}
            onPress={() => uploads.pick(source).then(onPhoto)}
          />
        ))}
        <ListRow icon={Route} title={t('stories.rideCard')} onPress={() => setIsChoosingRide(true)} />
      </Card>
      {isChoosingRide && <RideChoiceSheet onChoose={openCard} onClose={() => setIsChoosingRide(false)} />}
    </>
  );
}
