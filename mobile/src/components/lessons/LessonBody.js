import { StyleSheet, Text as NativeText, View } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { openUrl } from '../../device/openUrl.js';
import { reportFault } from '../../lib/reportFault.js';
import { fonts, radii, tones } from '../../theme/index.js';
import { Card, Text } from '../index.js';
import { BlindSpotsDiagram } from './BlindSpotsDiagram.js';
import { HandSignalsDiagram } from './HandSignalsDiagram.js';

const PARSER = MarkdownIt({ html: false });
const DIAGRAMS = new Map([
  ['diagram:blind-spots', BlindSpotsDiagram],
  ['diagram:hand-signals', HandSignalsDiagram],
]);
const HEADINGS = [1, 2, 3, 4, 5, 6].map((level) => `heading${level}`);

// A picture from elsewhere would tell its host who is reading, so only its description is shown.
function image({ key, attributes: { src, alt } }) {
  const Diagram = DIAGRAMS.get(src);
  if (!Diagram)
    return (
      <Text key={key} color="muted">
        {alt}
      </Text>
    );
  return (
    <Card key={key} accessible role="img" aria-label={alt} style={styles.diagram}>
      <Diagram />
    </Card>
  );
}

function link({ key, attributes: { href } }, children) {
  const opening = /^https?:\/\//i.test(href) && {
    role: 'link',
    onPress: () => openUrl(href).catch(reportFault),
  };
  return (
    <NativeText key={key} {...opening}>
      {children}
    </NativeText>
  );
}

const heading = ({ key }, children) => (
  <View key={key} accessible role="heading" style={styles.heading}>
    {children}
  </View>
);

const RULES = {
  image,
  link,
  blocklink: link,
  softbreak: () => ' ',
  ...Object.fromEntries(HEADINGS.map((name) => [name, heading])),
};

const BLOCK = { marginVertical: 8, borderRadius: radii.field, borderColor: tones.light.border };
const CODE = { borderWidth: 0, backgroundColor: tones.light.tile };

const LOOK = {
  body: { ...fonts.body, lineHeight: 25, color: tones.light.text },
  paragraph: { marginTop: 6, marginBottom: 6 },
  list_item: { marginVertical: 4 },
  link: { color: tones.light.accent },
  blockquote: {
    ...BLOCK,
    marginLeft: 0,
    paddingHorizontal: 14,
    borderLeftWidth: 0,
    backgroundColor: tones.light.accentTint,
  },
  table: { ...BLOCK, overflow: 'hidden', backgroundColor: tones.light.card },
  tr: { borderColor: tones.light.border },
  th: { padding: 8, fontWeight: '700' },
  td: { padding: 8 },
  hr: { marginVertical: 12, backgroundColor: tones.light.border },
  code_inline: { ...CODE, padding: 2 },
  code_block: { ...BLOCK, ...CODE },
  fence: { ...BLOCK, ...CODE },
  ...Object.fromEntries(HEADINGS.map((name, index) => [name, index < 2 ? fonts.heading : fonts.strong])),
};

/** A lesson's Markdown. HTML in it stays text, and nothing is loaded to draw it. */
export const LessonBody = ({ markdown }) => (
  <Markdown markdownit={PARSER} rules={RULES} style={LOOK}>
    {markdown}
  </Markdown>
);

const styles = StyleSheet.create({ diagram: { width: '100%' }, heading: { marginTop: 20, marginBottom: 2 } });
