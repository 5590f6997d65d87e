import { useTranslation } from 'react-i18next';
import { Card, Tag } from '../../components/index.js';
import { RecipientLines, StatusLine } from '../../components/sos/StatusLine.js';

const KINDS = { sent: 'success', queued: 'warning', failed: 'danger', opened: 'accent' };

export function DeliveryTag({ event: { delivered } }) {
  const { t } = useTranslation();
  return (
    <Tag kind={KINDS[delivered]} label={t(`sos.delivered.${delivered}`)} style={{ alignSelf: 'center' }} />
  );
}

/** What is known to have arrived where. That the server has the SOS says nothing about the contact. */
export function Delivery({ event: { delivered, recipients, composer } }) {
  const { t } = useTranslation();
  return (
    <Card title={t('sos.delivery')} aria-live="polite">
      <StatusLine
        kind={KINDS[delivered]}
        title={t(`sos.delivered.${delivered}`)}
        hint={t(`sos.deliveredHint.${delivered}`)}
      />
      <RecipientLines recipients={recipients} />
      {recipients.length === 0 && <StatusLine kind="danger" title={t('sos.nobodyAlerted')} />}
      {composer in KINDS && (
        <StatusLine
          kind={KINDS[composer]}
          title={t(`sos.composer.${composer}`)}
          hint={t(`sos.composerHint.${composer}`)}
        />
      )}
    </Card>
  );
}
