import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { Notice, Row, Stack, Tag, Text } from '../index.js';
import { RemoteImage } from '../media/RemoteImage.js';
import { HazardIcon } from './HazardIcon.js';

const STATUS_KINDS = {
  unsent: 'warning',
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  retired: 'accent',
};

export const nameHazard = (t, { type, place }) =>
  place ? t('hazard.near', { type: t(`hazard.type.${type}`), place }) : t(`hazard.type.${type}`);

/** What is known of a hazard, for its sheet, its reporter's list and the admin's queue. */
export function HazardFacts({ hazard, heading, showsStatus }) {
  const { t } = useTranslation();
  const { type, note, photoKey, photoId, reporterName, rejectReason } = hazard;
  const status = hazard.isUnsent ? 'unsent' : hazard.status;
  const date = useFormat().date(hazard.createdAt);
  return (
    <>
      <Row>
        <HazardIcon type={type} size={40} />
        <Stack gap={0} grow>
          <Text variant="strong">{heading ?? nameHazard(t, hazard)}</Text>
          <Text variant="small" color="muted">
            {reporterName
              ? t('hazard.reportedBy', { date, name: reporterName })
              : t('hazard.reported', { date })}
          </Text>
        </Stack>
      </Row>
      {showsStatus && <Tag kind={STATUS_KINDS[status]} label={t(`hazard.status.${status}`)} />}
      <Notice kind="warning" title={t('hazard.rejectedBecause')} message={rejectReason} />
      {note ? <Text>{note}</Text> : null}
      {photoKey || photoId ? (
        <RemoteImage mediaKey={photoKey} photoId={photoId} label={t('hazard.photo')} />
      ) : null}
    </>
  );
}
