import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, PagedList, Screen } from '../../components/index.js';
import { HazardFacts } from '../../components/map/HazardFacts.js';
import { useOwnReports } from '../../data/hooks/useHazards.js';

export function MyReportsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('hazardReport.mine')} scroll={false}>
      <PagedList
        {...useOwnReports()}
        renderItem={(hazard) => (
          <Card>
            <HazardFacts hazard={hazard} showsStatus />
          </Card>
        )}
        empty={
          <EmptyState icon={MapPinPlus} title={t('hazardReport.noneTitle')} hint={t('hazardReport.noneHint')}>
            <Button
              small
              label={t('hazardReport.openMap')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
