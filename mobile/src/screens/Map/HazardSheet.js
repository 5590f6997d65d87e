import { contract } from '@cyclist-safety/shared/contract';
import { useTranslation } from 'react-i18next';
import { ask, Button, Sheet, Text, toast } from '../../components/index.js';
import { HazardFacts } from '../../components/map/HazardFacts.js';
import { useHazardDecision } from '../../data/hooks/useHazards.js';
import { useUser } from '../../data/hooks/useUser.js';

export function HazardSheet({ hazard, onClose }) {
  const { t } = useTranslation();
  const isAdmin = useUser().role === 'admin';
  const isPending = hazard.status === 'pending';
  const sendRetirement = useHazardDecision(contract.hazards.retire);

  async function retire() {
    const question = {
      title: t('hazard.retireTitle'),
      message: t('hazard.retireMessage'),
      yes: t('hazard.retire'),
      danger: true,
    };
    if (!(await ask(question))) return;
    await sendRetirement({ params: { id: hazard.id } });
    toast(t('hazard.retired'));
    onClose();
  }

  return (
    <Sheet title={t(`hazard.type.${hazard.type}`)} onClose={onClose}>
      <HazardFacts hazard={hazard} heading={hazard.place} showsStatus={isPending} />
      {isPending && (
        <Text variant="small" color="muted">
          {t('hazard.onlyYou')}
        </Text>
      )}
      {isAdmin && !isPending && (
        <Button small variant="danger" label={t('hazard.retire')} busy={false} onPress={retire} />
      )}
    </Sheet>
  );
}
