import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, ProgressBar, Screen, Stack, Text } from '../../components/index.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { tones } from '../../theme/index.js';

function Option({ label, isChosen, onPress }) {
  const Mark = isChosen ? CircleDot : Circle;
  return (
    <Card
      role="radio"
      aria-checked={isChosen}
      label={label}
      onPress={onPress}
      style={[styles.option, isChosen && styles.chosen]}
    >
      <Mark size={22} color={isChosen ? tones.light.accent : tones.light.muted} />
      <Text style={styles.words}>{label}</Text>
    </Card>
  );
}

/** Asks a lesson's questions one at a time, and hands all the answers to `onFinish`. */
export function Questions({ lesson: { title, quiz }, onFinish }) {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState([]);
  const [index, setIndex] = useState(0);
  useLeaveGuard(answers.length > 0);
  const { q, options } = quiz[index];
  const isLast = index === quiz.length - 1;
  const position = t('learn.question', { number: index + 1, total: quiz.length });

  return (
    <Screen
      key={index}
      title={position}
      subtitle={title}
      onBack={index > 0 ? () => setIndex(index - 1) : undefined}
      footer={
        <Button
          label={isLast ? t('learn.seeScore') : t('common.next')}
          disabled={answers[index] === undefined}
          onPress={() => (isLast ? onFinish(answers) : setIndex(index + 1))}
        />
      }
    >
      <ProgressBar label={position} share={(index + 1) / quiz.length} />
      <Text variant="heading" style={styles.question}>
        {q}
      </Text>
      <Stack gap={8} role="radiogroup" aria-label={q}>
        {options.map((option, at) => (
          <Option
            key={at}
            label={option}
            isChosen={answers[index] === at}
            onPress={() => setAnswers(Object.assign([...answers], { [index]: at }))}
          />
        ))}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { marginVertical: 8 },
  option: { flexDirection: 'row', alignItems: 'center', gap: 12, borderWidth: 1.5 },
  chosen: { borderColor: tones.light.accent, backgroundColor: tones.light.accentTint },
  words: { flex: 1 },
});
