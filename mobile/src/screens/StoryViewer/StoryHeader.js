import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import { Row, Stack, Text, Touchable } from '../../components/index.js';
import { colors } from '../../theme/index.js';
import { useAge } from './useAge.js';

const Control = ({ icon: Icon, ...props }) => (
  <Touchable style={styles.control} {...props}>
    <Icon color={colors.white} size={22} />
  </Touchable>
);

export function StoryHeader({ story, name, isPaused, onTogglePause, onReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ageOf = useAge();
  return (
    <Row gap={0}>
      <Touchable
        label={`${t('stories.openProfile', { name })}, ${ageOf(story.postedAt)}`}
        onPress={() => navigation.navigate('Profile', { id: story.userId })}
        style={styles.author}
      >
        <Avatar id={story.userId} name={story.displayName} size={36} />
        <Stack gap={0} grow>
          <Text variant="smallStrong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {ageOf(story.postedAt)}
          </Text>
        </Stack>
      </Touchable>
      {onReport && <Control icon={Flag} label={t('reports.action')} onPress={onReport} />}
      <Control
        icon={isPaused ? Play : Pause}
        label={isPaused ? t('stories.play') : t('stories.pause')}
        onPress={onTogglePause}
      />
      <Control icon={X} label={t('common.close')} onPress={navigation.goBack} />
    </Row>
  );
}

const styles = StyleSheet.create({
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  control: { alignItems: 'center', justifyContent: 'center' },
});
