import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { useRider } from '../../data/hooks/useRider.js';
import { selectIsLocationFailing } from '../../store/location.js';
import { Button, Notice } from '../index.js';

/** Shows `children`, or in their place the remedy for a phone whose Location is switched off. */
export function UnlessLocationOff({ children }) {
  const { t } = useTranslation();
  const { locator } = useRider();
  if (!useSelector(selectIsLocationFailing)) return children;
  return (
    <Notice kind="danger" message={t('locator.off')}>
      {Platform.OS === 'android' && (
        <Button
          small
          variant="solid"
          label={t('locator.switchOn')}
          onPress={() => locator.retry({ ask: true })}
        />
      )}
    </Notice>
  );
}
