import { contract } from '@cyclist-safety/shared/contract';
import { keepPreviousData } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, Field, IconButton, PagedList, Screen } from '../components/index.js';
import { useScrollProps } from '../components/screen/useScrollProps.js';
import { FollowButton } from '../components/social/FollowButton.js';
import { RiderRow } from '../components/social/RiderRow.js';
import { useApiList } from '../data/hooks/useApi.js';
import { useRiders } from '../data/hooks/useFollows.js';
import { useSettled } from '../hooks/useSettled.js';
import { gutter, layout } from '../theme/index.js';
import { Suggestions } from './Social/Suggestions.js';

function Results({ q }) {
  const { t } = useTranslation();
  const list = useApiList(
    contract.follows.search,
    { query: { q } },
    { persist: false, placeholderData: keepPreviousData },
  );
  return (
    <PagedList
      list={list}
      items={useRiders(list.items)}
      renderItem={(person) => <RiderRow person={person} action={<FollowButton person={person} />} />}
      keyboardDismissMode="on-drag"
      empty={<EmptyState icon={SearchX} title={t('social.noMatch')} hint={t('social.noMatchHint')} />}
    />
  );
}

const BeforeTyping = () => (
  <ScrollView {...useScrollProps()}>
    <Suggestions />
  </ScrollView>
);

export function FindRidersScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim());
  return (
    <Screen title={t('social.find')} scroll={false}>
      <Field
        icon={Search}
        label={t('social.searchField')}
        value={typed}
        onChangeText={setTyped}
        maxLength={contract.follows.search.query.shape.q.maxLength}
        action={
          typed !== '' && (
            <IconButton
              variant="plain"
              icon={X}
              size={44}
              label={t('social.clearSearch')}
              onPress={() => setTyped('')}
              style={styles.clear}
            />
          )
        }
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.search}
      />
      {q ? <Results q={q} /> : <BeforeTyping />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -10 },
  search: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.readableWidth,
    paddingHorizontal: gutter,
    paddingBottom: 8,
  },
});
