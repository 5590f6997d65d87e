import { contract } from '@cyclist-safety/shared/contract';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState, Field, IconButton, ListRow, QueryState, Row, Text } from '../index.js';
import { useScrollProps } from '../screen/useScrollProps.js';
import { useApiQuery } from '../../data/hooks/useApi.js';
import { useUser } from '../../data/hooks/useUser.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useSettled } from '../../hooks/useSettled.js';
import { gutter } from '../../theme/index.js';

function Results({ typed, onPick }) {
  const { t } = useTranslation();
  const query = useApiQuery(
    contract.places.search,
    { query: { q: useSettled(typed), regionCode: useUser().regionCode } },
    { placeholderData: keepPreviousData, persist: false },
  );
  const row = (place, index) => (
    <ListRow
      key={index}
      icon={MapPin}
      title={place.name}
      hint={t(`map.kind.${place.kind}`, { within: place.within })}
      onPress={() => onPick(place)}
    />
  );
  return (
    <ScrollView {...useScrollProps()}>
      <QueryState query={query}>
        {({ items }) =>
          items.length ? (
            items.map(row)
          ) : (
            <EmptyState icon={SearchX} title={t('map.noPlaceTitle')} hint={t('map.noPlaceHint')} />
          )
        }
      </QueryState>
      <Text variant="caption" color="muted" center>
        {t('map.credit')}
      </Text>
    </ScrollView>
  );
}

/** The search bar over `children`, which give way to the results while something is typed. */
export function PlaceSearch({ onPick, onOpenReports, children }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const isSearching = typed.trim().length > 1;
  useBackButton(useIsFocused() && typed ? close : null);

  function close() {
    setTyped('');
    Keyboard.dismiss();
  }

  function pick(place) {
    close();
    onPick(place);
  }

  return (
    <>
      <Row gap={8} style={styles.bar}>
        <Field
          icon={Search}
          label={t('map.search')}
          value={typed}
          onChangeText={setTyped}
          maxLength={200}
          autoCorrect={false}
          returnKeyType="search"
          style={styles.fill}
        />
        {typed ? (
          <IconButton icon={X} label={t('map.clearSearch')} onPress={close} />
        ) : (
          onOpenReports && (
            <IconButton icon={ClipboardList} label={t('hazardReport.mine')} onPress={onOpenReports} />
          )
        )}
      </Row>
      {isSearching && <Results typed={typed.trim()} onPick={pick} />}
      <View style={isSearching ? styles.hidden : styles.fill}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: gutter, paddingVertical: 10 },
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
