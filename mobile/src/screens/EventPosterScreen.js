import { useTranslation } from 'react-i18next';
import { Notice, Screen } from '../components/index.js';
import { PictureScreen } from '../components/pictures/PictureScreen.js';
import { useEvent } from '../data/hooks/useEvent.js';
import { PosterPreview } from './EventPoster/PosterPreview.js';

export function EventPosterScreen({ route }) {
  const { t } = useTranslation();
  return (
    <PictureScreen title={t('poster.title')} query={useEvent(route.params.id)}>
      {(event, kit) =>
        event.status === 'approved' ? (
          <PosterPreview kit={kit} event={event} />
        ) : (
          <Screen dark title={t('poster.title')}>
            <Notice kind="warning" title={t(`events.status.${event.status}`)} message={t('poster.closed')} />
          </Screen>
        )
      }
    </PictureScreen>
  );
}
