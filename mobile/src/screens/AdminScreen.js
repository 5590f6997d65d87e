import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipChoice, Screen } from '../components/index.js';
import { gutter, layout } from '../theme/index.js';
import { AdminOnly } from './Admin/AdminOnly.js';
import { ADMIN_SECTIONS } from './Admin/sections.js';

export function AdminScreen({ navigation, route }) {
  const { t } = useTranslation();
  const names = Object.keys(ADMIN_SECTIONS);
  const current = names.find((name) => name === route.params?.section) ?? names[0];
  const Section = ADMIN_SECTIONS[current];
  const options = names.map((value) => ({ value, label: t(`admin.section.${value}`), style: styles.chip }));

  return (
    <AdminOnly>
      <Screen title={t('admin.title')} scroll={false}>
        <View style={styles.sections}>
          <ChipChoice
            label={t('admin.title')}
            options={options}
            value={current}
            onChange={(section) => navigation.setParams({ section })}
          />
        </View>
        <Section />
      </Screen>
    </AdminOnly>
  );
}

const styles = StyleSheet.create({
  sections: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.readableWidth,
    paddingHorizontal: gutter,
    paddingBottom: 8,
  },
  chip: { flexGrow: 1, paddingHorizontal: 8 },
});
