import { HAZARD_TYPES } from '@cyclist-safety/shared/constants/hazards';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipStrip } from '../../components/index.js';
import { HazardIcon } from '../../components/map/HazardIcon.js';

const iconOf = (type) =>
  function TypeIcon() {
    return <HazardIcon type={type} size={24} />;
  };
const TYPES = HAZARD_TYPES.map((value) => ({ value, icon: iconOf(value) }));

/** The hazard types as options of a `ChipChoice`. Their icons are the map's legend. */
export const typeOptions = (t) =>
  TYPES.map((option) => ({ ...option, label: t(`hazard.type.${option.value}`), style: styles.chip }));

export function TypeFilter(choice) {
  const { t } = useTranslation();
  return (
    <ChipStrip
      label={t('hazardMap.filter')}
      options={[{ label: t('hazardMap.all') }, ...typeOptions(t)]}
      {...choice}
      style={styles.strip}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginBottom: 10 },
  chip: { paddingLeft: 10, paddingRight: 14 },
});
