import { Text } from 'react-native';

/** Letters or digits that are part of a picture, and so keep their size. */
export const Lettering = ({ text, size, color }) => (
  <Text allowFontScaling={false} style={{ color, fontSize: size, lineHeight: size * 1.2, fontWeight: '800' }}>
    {text}
  </Text>
);
