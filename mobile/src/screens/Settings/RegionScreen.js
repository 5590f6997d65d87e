import { useTranslation } from 'react-i18next';
import { RegionPicker } from '../../components/account/RegionPicker.js';
import { Screen, Text } from '../../components/index.js';
import { useRider } from '../../data/hooks/useRider.js';
import { useUser } from '../../data/hooks/useUser.js';

export function RegionScreen({ navigation }) {
  const { t } = useTranslation();
  const { account } = useRider();
  return (
    <Screen title={t('settings.region')}>
      <Text color="muted">{t('onboarding.region.intro')}</Text>
      <RegionPicker
        value={useUser().regionCode}
        onChange={(regionCode) => account.change({ regionCode }).then(navigation.goBack)}
      />
    </Screen>
  );
}
