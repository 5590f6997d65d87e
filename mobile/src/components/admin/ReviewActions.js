import { reviewInput } from '@cyclist-safety/shared/schemas/review';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm.js';
import { Button, Field, Notice, Row, Stack, toast } from '../index.js';

function Rejection({ onSubmit, onCancel }) {
  const { t } = useTranslation();
  const form = useForm({ schema: reviewInput, initialValues: { status: 'rejected', reason: '' }, onSubmit });
  return (
    <>
      <Field
        multiline
        autoFocus
        label={t('review.reason')}
        hint={t('review.reasonHint')}
        {...form.field('reason')}
      />
      <Notice kind="danger" message={form.failure} />
      <Row gap={8} wrap>
        <Button small grow variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button small grow variant="danger" label={t('review.confirmReject')} onPress={form.submit} />
      </Row>
    </>
  );
}

/** Approve, or reject with a reason, the item called `name`. `onDecide({status, reason})` returns a promise. */
export function ReviewActions({ name, canApprove = true, onDecide }) {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);

  async function decide(decision) {
    try {
      await onDecide(decision);
      toast(t(`review.${decision.status}`));
    } catch (error) {
      // The item is about to leave its queue, and would take a message in the form with it.
      if (error.code !== 'already_reviewed') throw error;
      toast(t('error.already_reviewed'));
    }
  }

  return (
    <Stack gap={8} role="group" aria-label={name}>
      {isRejecting ? (
        <Rejection onSubmit={decide} onCancel={() => setIsRejecting(false)} />
      ) : (
        <Row gap={8} wrap>
          <Button
            small
            grow
            variant="danger"
            label={t('review.reject')}
            onPress={() => setIsRejecting(true)}
          />
          <Button
            small
            grow
            label={t('review.approve')}
            disabled={!canApprove}
            onPress={() => decide({ status: 'approved' })}
          />
        </Row>
      )}
    </Stack>
  );
}
