import { contract } from '@cyclist-safety/shared/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapIcon from 'lucide-react-native/icons/map';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ReviewActions } from '../../components/admin/ReviewActions.js';
import { Button, Card, EmptyState, PagedList } from '../../components/index.js';
import { HazardFacts, nameHazard } from '../../components/map/HazardFacts.js';
import { useApiList } from '../../data/hooks/useApi.js';
import { useHazardDecision } from '../../data/hooks/useHazards.js';

export function HazardQueue() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useApiList(contract.hazards.queue, {}, { staleTime: 0 });
  const review = useHazardDecision(contract.hazards.review);

  const renderReport = (hazard) => (
    <Card>
      <HazardFacts hazard={hazard} />
      <Button
        small
        variant="secondary"
        icon={MapIcon}
        label={t('hazardQueue.widen')}
        onPress={() => navigation.navigate('HazardReview', { id: hazard.id })}
      />
      <ReviewActions
        name={nameHazard(t, hazard)}
        onDecide={(body) => review({ params: { id: hazard.id }, body })}
      />
    </Card>
  );

  return (
    <PagedList
      list={list}
      renderItem={renderReport}
      empty={
        <EmptyState
          icon={CircleCheck}
          kind="success"
          title={t('hazardQueue.emptyTitle')}
          hint={t('hazardQueue.emptyHint')}
        />
      }
    />
  );
}
