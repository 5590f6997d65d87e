import { contract } from '@cyclist-safety/shared/contract';
import { eventPlan, eventRequest, pastStartProblem } from '@cyclist-safety/shared/schemas/events';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Loading, Screen, toast } from '../components/index.js';
import { useApiQuery } from '../data/hooks/useApi.js';
import { useRider } from '../data/hooks/useRider.js';
import { eventRequestWrite } from '../data/writes/events.js';
import { useForm } from '../hooks/useForm.js';
import { useSettled } from '../hooks/useSettled.js';
import { DetailsStep } from './RequestEvent/DetailsStep.js';
import { firstValues, planOf } from './RequestEvent/draft.js';
import { DrawStep } from './RequestEvent/DrawStep.js';
import { useDrawing } from './RequestEvent/useDrawing.js';
import { useStoredDraft } from './RequestEvent/useStoredDraft.js';

/** The draft with the briefing that it would get. The last one stays in view while the next is compiled. */
function usePreview(draft) {
  const text = useSettled(JSON.stringify(draft), 400);
  const plan = useMemo(() => eventPlan.safeParse(JSON.parse(text)).data, [text]);
  const options = { enabled: Boolean(plan), persist: false, gcTime: 0, placeholderData: keepPreviousData };
  const query = useApiQuery(contract.events.preview, { body: plan }, options);
  const data = useMemo(() => plan && query.data && { ...plan, ...query.data }, [plan, query.data]);
  return plan && { ...query, data };
}

function RequestSteps({ navigation, draft, keep, startOver }) {
  const { t } = useTranslation();
  const { outbox, device } = useRider();
  const [isDrawn, setIsDrawn] = useState(false);
  const isSent = useRef(false);
  const drawing = useDrawing(draft.marks);

  const form = useForm({
    initialValues: firstValues(device.clock.now(), drawing.zone, draft.values),
    schema: z.preprocess(
      (values) => ({ id: draft.id, title: values.title, ...planOf(values, drawing) }),
      eventRequest.superRefine(({ startsAt }, context) => {
        const found = pastStartProblem(startsAt, device.clock.now());
        if (found) context.addIssue({ code: 'custom', path: [found.path], params: found });
      }),
    ),
    async onSubmit(body) {
      const { isQueued } = await outbox.submit(eventRequestWrite, { body });
      isSent.current = true;
      await keep(null);
      toast(isQueued ? t('common.queued') : t('events.requested'));
      navigation.popTo('Tabs', { screen: 'Events', params: { list: 'mine' } });
    },
  });
  const preview = usePreview(planOf(form.values, drawing));

  const hasContent = drawing.marks.length > 0 || form.values.title !== '';
  useEffect(() => {
    if (!isSent.current) keep(hasContent ? { marks: drawing.marks, values: form.values } : null);
  }, [keep, hasContent, drawing.marks, form.values]);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (hasContent && !isSent.current) toast(t('events.draft.kept'));
      }),
    [navigation, hasContent, t],
  );

  return isDrawn ? (
    <DetailsStep {...{ form, drawing, preview }} onBack={() => setIsDrawn(false)} />
  ) : (
    <DrawStep {...{ drawing, preview }} onDone={() => setIsDrawn(true)} onDiscard={hasContent && startOver} />
  );
}

export function RequestEventScreen({ navigation }) {
  const { t } = useTranslation();
  const stored = useStoredDraft();
  if (stored.draft) return <RequestSteps key={stored.draft.id} navigation={navigation} {...stored} />;
  return (
    <Screen title={t('events.draw.title')}>
      <Loading />
    </Screen>
  );
}
