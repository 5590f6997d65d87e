import { HAZARD_TYPES } from '@cyclist-safety/shared/constants/hazards';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ChipChoice } from '../../components/index.js';
import { HazardIcon } from '../../components/map/HazardIcon.js';
import { gutter } from '../../theme/index.js';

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
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <ChipChoice
        label={t('hazardMap.filter')}
        options={[{ label: t('hazardMap.all') }, ...typeOptions(t)]}
        {...choice}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: gutter, paddingBottom: 10 },
  chip: { paddingLeft: 10, paddingRight: 14 },
});
