import { contract } from '@cyclist-safety/shared/contract';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../components/index.js';
import { HazardFacts } from '../../components/map/HazardFacts.js';
import { useApiQuery } from '../../data/hooks/useApi.js';
import { useHazardDecision } from '../../data/hooks/useHazards.js';
import { AdminOnly } from './AdminOnly.js';
import { ShapeEditor } from './HazardReview/ShapeEditor.js';

export function HazardReviewScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const query = useApiQuery(contract.hazards.get, { params }, { persist: false });
  const review = useHazardDecision(contract.hazards.review);
  const decide = (body) => review({ params, body }).then(() => navigation.goBack());
  return (
    <AdminOnly>
      <Screen title={t('hazardQueue.title')}>
        <QueryState query={query}>
          {(hazard) =>
            hazard.status === 'pending' ? (
              <ShapeEditor hazard={hazard} onDecide={decide} />
            ) : (
              <HazardFacts hazard={hazard} showsStatus />
            )
          }
        </QueryState>
      </Screen>
    </AdminOnly>
  );
}
