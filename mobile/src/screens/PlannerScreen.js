import { MAX_LOOP_KM, MIN_LOOP_KM } from '@cyclist-safety/shared/constants/planner';
import { contract } from '@cyclist-safety/shared/contract';
import { loopRequest } from '@cyclist-safety/shared/schemas/planner';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, ChipChoice, Field, Notice, Screen, Text } from '../components/index.js';
import { useRider } from '../data/hooks/useRider.js';
import { useForm } from '../hooks/useForm.js';
import { newId } from '../lib/newId.js';
import { locateStart } from './Planner/locateStart.js';
import { PlannedLoop } from './Planner/PlannedLoop.js';

const distanceForm = loopRequest.pick({ distanceKm: true });
const USUAL_DISTANCES = ['10', '20', '30', '50'].map((value) => ({ value, label: `${value} km` }));

export function PlannerScreen() {
  const { t } = useTranslation();
  const rider = useRider();
  const [loop, setLoop] = useState(null);

  const plan = async (request) => ({
    ...(await rider.api(contract.planner.loop, { body: request })),
    id: newId(),
    request,
  });

  async function planAnother() {
    const another = await plan({ ...loop.request, variant: loop.request.variant + 1 });
    setLoop((shown) => (shown === loop ? another : shown));
  }

  const form = useForm({
    schema: distanceForm,
    initialValues: { distanceKm: '20' },
    onSubmit: async (values) => setLoop(await plan({ ...values, ...(await locateStart(rider)), variant: 0 })),
  });

  if (loop) return <PlannedLoop loop={loop} onAnother={planAnother} onBack={() => setLoop(null)} />;
  const footer = (
    <>
      <Notice kind="danger" message={form.failure}>
        {form.failureCode === 'start_not_allowed' && Platform.OS !== 'web' && (
          <Button
            small
            variant="solid"
            label={t('record.openSettings')}
            onPress={rider.device.location.openSettings}
          />
        )}
      </Notice>
      <Button label={t('planner.find')} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen title={t('planner.title')} footer={footer}>
      <Text color="muted">{t('planner.intro')}</Text>
      <Field
        label={t('planner.distance')}
        hint={t('planner.range', { from: MIN_LOOP_KM, to: MAX_LOOP_KM })}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={form.submit}
        {...form.field('distanceKm')}
      />
      <ChipChoice
        label={t('planner.usual')}
        options={USUAL_DISTANCES}
        value={form.values.distanceKm}
        onChange={(value) => form.set('distanceKm', value)}
      />
    </Screen>
  );
}
