import { rideTitle } from '@cyclist-safety/shared/schemas/ride';
import Bike from 'lucide-react-native/icons/bike';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { z } from 'zod';
import { ask, Button, EmptyState, Field, Notice, Row, Screen } from '../components/index.js';
import { CoRiderField } from '../components/social/CoRiderField.js';
import { useRider } from '../data/hooks/useRider.js';
import { useForm } from '../hooks/useForm.js';
import { useLeaveGuard } from '../hooks/useLeaveGuard.js';
import { Gaps } from './RideSummary/Gaps.js';
import { RideOverview } from './RideSummary/RideOverview.js';

const SCHEMA = z.object({ title: rideTitle, collaboratorIds: z.array(z.string()) });
const LAST_HOURS = { night: 3, morning: 10, midday: 14, afternoon: 17 };

const partOfDay = (time) =>
  Object.keys(LAST_HOURS).find((part) => new Date(time).getHours() <= LAST_HOURS[part]) ?? 'night';

function Summary({ ride, navigation }) {
  const { t } = useTranslation();
  const { recorder } = useRider();
  const usualTitle = t(`summary.usualTitle.${ride.isSimulated ? 'simulated' : partOfDay(ride.startedAt)}`);
  const form = useForm({
    schema: SCHEMA,
    initialValues: { title: '', collaboratorIds: [] },
    async onSubmit({ title, collaboratorIds }) {
      const params = { id: await recorder.save({ title: title || usualTitle, collaboratorIds }) };
      leaveTo({ name: 'RideDetail', params }, { name: 'RideCard', params });
    },
  });
  const releaseGuard = useLeaveGuard(form.isDirty);

  function leaveTo(...routes) {
    releaseGuard();
    navigation.reset({ index: routes.length, routes: [navigation.getState().routes[0], ...routes] });
  }

  async function discard() {
    const question = {
      title: t('summary.discardTitle'),
      message: t('summary.discardMessage'),
      yes: t('summary.discard'),
      danger: true,
    };
    if (await ask(question)) await recorder.discard().then(() => leaveTo());
  }

  const footer = (
    <>
      <Notice kind="danger" message={form.failure && t('summary.saveFailed')} />
      <Row>
        <Button
          variant="danger"
          label={t('common.discard')}
          busy={false}
          disabled={form.isSubmitting}
          onPress={discard}
        />
        <Button grow label={t('summary.save')} onPress={form.submit} />
      </Row>
    </>
  );
  return (
    <Screen dark sos title={t('summary.title')} footer={footer}>
      <Field
        label={t('summary.rideTitle')}
        placeholder={usualTitle}
        returnKeyType="done"
        {...form.field('title')}
      />
      {ride.distanceM === 0 && <Notice kind="warning" message={t('summary.empty')} />}
      <Gaps gaps={recorder.gaps()} wasInterrupted={ride.wasInterrupted} />
      <RideOverview ride={ride} />
      <CoRiderField
        value={form.values.collaboratorIds}
        onChange={(ids) => form.set('collaboratorIds', ids)}
      />
    </Screen>
  );
}

export function RideSummaryScreen({ navigation }) {
  const { t } = useTranslation();
  // Read once, so that the figures stay while the screen slides away after saving.
  const [ride] = useState(useStore().getState().recording);
  if (ride.status === 'finished') return <Summary ride={ride} navigation={navigation} />;
  return (
    <Screen dark sos title={t('summary.title')}>
      <EmptyState icon={Bike} title={t('summary.none')} hint={t('summary.noneHint')}>
        <Button label={t(`record.open.${ride.status}`)} onPress={() => navigation.popTo('Record')} />
      </EmptyState>
    </Screen>
  );
}
