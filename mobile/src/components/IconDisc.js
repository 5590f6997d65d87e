import { View } from 'react-native';
import { useTone } from '../theme/Tone.js';

export function IconDisc({ icon: Icon, kind = 'accent', size = 40 }) {
  const tone = useTone();
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: tone[`${kind}Tint`] };
  return (
    <View aria-hidden style={[disc, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon color={tone[kind]} size={size / 2} />
    </View>
  );
}
