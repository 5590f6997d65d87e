import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../components/index.js';
import { RouteNameSheet } from '../../components/rides/RouteNameSheet.js';
import { useRoutes, useSaveRoute } from '../../data/hooks/useRoutes.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useStartGuidedRide } from '../../hooks/useStartGuidedRide.js';

export function LoopActions({ loop: { id, polyline, lengthM, turns, warnings } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const saveRoute = useSaveRoute();
  const startGuidedRide = useStartGuidedRide();
  const isSaved = useRoutes().routes.some((route) => route.id === id);
  const [naming, setNaming] = useState(null);

  const open = (screen) => navigation.navigate(screen, { id });

  async function save(name) {
    await saveRoute({ id, name, polyline });
    if (naming === 'share') open('RouteLink');
  }

  return (
    <>
      <Row gap={8}>
        <Button
          small
          grow
          variant="secondary"
          icon={isSaved ? Check : Bookmark}
          label={isSaved ? t('planner.saved') : t('common.save')}
          onPress={() => (isSaved ? open('SavedRoute') : setNaming('save'))}
        />
        <Button
          small
          grow
          variant="secondary"
          icon={Share2}
          label={t('planner.share')}
          onPress={() => (isSaved ? open('RouteLink') : setNaming('share'))}
        />
      </Row>
      <Button
        icon={Navigation}
        label={t('routes.ride')}
        onPress={() => startGuidedRide({ polyline, turns, warnings, routeId: isSaved ? id : null })}
      />
      {naming && (
        <RouteNameSheet
          title={t(`planner.naming.${naming}`)}
          name={t('planner.defaultName', { distance: format.distance(lengthM) })}
          onSave={save}
          onClose={() => setNaming(null)}
        />
      )}
    </>
  );
}
