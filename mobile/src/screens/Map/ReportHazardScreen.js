import { formatCoordinate } from '@cyclist-safety/shared/calc/geo';
import { toPoint, toPosition } from '@cyclist-safety/shared/calc/geometry';
import { regionOf, REGIONS } from '@cyclist-safety/shared/constants/regions';
import { isOnEarth } from '@cyclist-safety/shared/calc/fix';
import { HAZARD_LOOKS } from '@cyclist-safety/shared/map/hazardOverlays';
import { hazardInput } from '@cyclist-safety/shared/schemas/hazards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ChipChoice, Field, Notice, Screen, Stack, Text, toast } from '../../components/index.js';
import { LocateButton } from '../../components/map/LocateButton.js';
import { MapView } from '../../components/map/MapView.js';
import { PhotoField } from '../../components/media/PhotoField.js';
import { useRider } from '../../data/hooks/useRider.js';
import { useUser } from '../../data/hooks/useUser.js';
import { hazardReport } from '../../data/writes/hazards.js';
import { useForm } from '../../hooks/useForm.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { usePlaceName } from '../../hooks/usePlaceName.js';
import { newId } from '../../lib/newId.js';
import { colors, radii } from '../../theme/index.js';
import { typeOptions } from './TypeFilter.js';

const SPAN_M = 350;

const geometryAt = (point) => ({ type: 'Point', coordinates: toPosition(point) });

export function ReportHazardScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { outbox } = useRider();
  const { regionCode } = useUser();
  const given = { lat: Number(params?.lat), lng: Number(params?.lng) };
  const start = isOnEarth(given) ? given : (regionOf(regionCode) ?? REGIONS[0]);
  const [framing, setFraming] = useState({ center: start, viewKey: 0 });
  const [id] = useState(newId);

  const form = useForm({
    schema: hazardInput,
    initialValues: { id, type: null, geometry: geometryAt(start), note: '', photoId: null },
    async onSubmit(body) {
      const { isQueued } = await outbox.submit(hazardReport, { body, photoId: form.values.photoId });
      toast(isQueued ? t('common.queued') : t('hazardReport.sent'));
      releaseGuard();
      navigation.goBack();
    },
  });
  const releaseGuard = useLeaveGuard(form.isDirty);
  const { type, geometry, photoId } = form.values;
  const point = toPoint(geometry.coordinates);
  const placeName = usePlaceName(point);
  const fault =
    form.failure ?? form.errorOf('geometry') ?? (form.errorOf('type') && t('hazardReport.chooseType'));

  function moveTo(position) {
    form.set('geometry', geometryAt(position));
    setFraming(({ viewKey }) => ({ center: position, viewKey: viewKey + 1 }));
  }

  const footer = (
    <>
      <Notice kind="danger" message={fault} />
      <Button label={t('hazardReport.send')} onPress={form.submit} />
    </>
  );

  return (
    <Screen
      title={t('hazardReport.title')}
      subtitle={placeName ?? `${formatCoordinate(point.lat)}, ${formatCoordinate(point.lng)}`}
      footer={footer}
    >
      <Stack gap={6}>
        <MapView
          interactive
          withStreets
          label={t('hazardReport.where')}
          {...framing}
          spanM={SPAN_M}
          pins={[{ id, ...point, color: colors.accent, selected: true, ...HAZARD_LOOKS[type] }]}
          onPress={(tapped) => form.set('geometry', geometryAt(tapped))}
          style={styles.map}
        >
          <LocateButton label={t('detectRegion.button')} onLocated={moveTo} />
        </MapView>
        <Text variant="small" color="muted">
          {t('hazardReport.move')}
        </Text>
      </Stack>
      <Stack gap={6}>
        <Text variant="smallStrong" color="muted">
          {t('hazardReport.what')}
        </Text>
        <ChipChoice
          label={t('hazardReport.what')}
          options={typeOptions(t)}
          value={type}
          onChange={(chosen) => form.set('type', chosen)}
        />
      </Stack>
      <Field
        multiline
        label={t('hazardReport.note')}
        hint={t('hazardReport.noteHint')}
        {...form.field('note')}
      />
      <PhotoField
        label={t('hazardReport.photo')}
        value={photoId}
        onChange={(picked) => form.set('photoId', picked)}
      />
      <Text variant="small" color="muted">
        {t('hazardReport.privacy')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { height: 190, borderRadius: radii.card } });
