import { REPORT_REASONS, reportGrounds } from '@cyclist-safety/shared/schemas/reports';
import { useTranslation } from 'react-i18next';
import { useRider } from '../../data/hooks/useRider.js';
import { abuseReport } from '../../data/writes/reports.js';
import { useForm } from '../../hooks/useForm.js';
import { newId } from '../../lib/newId.js';
import { ask, Button, ChipChoice, Field, Notice, Sheet, Text, toast } from '../index.js';

/** Reports `subject`, which is `{storyId}` or `{userId}`, to the admins. */
export function ReportSheet({ subject, onClose }) {
  const { t } = useTranslation();
  const { outbox } = useRider();
  const form = useForm({
    schema: reportGrounds,
    initialValues: { reason: null, note: '' },
    async onSubmit(grounds) {
      const { isQueued } = await outbox.submit(abuseReport, {
        body: { id: newId(), ...subject, ...grounds },
      });
      toast(isQueued ? t('common.queued') : t('reports.sent'));
      onClose();
    },
  });
  const hasNote = form.values.note.trim() !== '';
  const reasons = REPORT_REASONS.map((value) => ({ value, label: t(`reports.reason.${value}`) }));

  async function close() {
    if (
      !hasNote ||
      (await ask({ title: t('leave.title'), message: t('leave.message'), yes: t('common.discard') }))
    )
      onClose();
  }

  return (
    <Sheet
      title={subject.storyId ? t('reports.story') : t('reports.profile')}
      holdsInput={hasNote}
      onClose={close}
    >
      <Text variant="small" color="muted">
        {t('reports.intro')}
      </Text>
      <ChipChoice
        label={t('reports.why')}
        options={reasons}
        value={form.values.reason}
        onChange={(reason) => form.set('reason', reason)}
      />
      <Field multiline label={t('reports.note')} {...form.field('note')} />
      <Notice kind="danger" message={form.errorOf('reason') ? t('reports.chooseReason') : form.failure} />
      <Button label={t('reports.send')} onPress={form.submit} />
    </Sheet>
  );
}
