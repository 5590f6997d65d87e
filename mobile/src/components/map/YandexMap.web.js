import { openMapFrame } from '@cyclist-safety/shared/map/frameLink';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

export function YandexMap({ yandexKey, dark, interactive, ...scene }) {
  const holder = useRef(null);
  const frame = useRef(null);
  useEffect(() => {
    frame.current = openMapFrame(holder.current, { apiKey: yandexKey, dark, interactive });
    return frame.current.close;
  }, [yandexKey, dark, interactive]);
  useEffect(() => frame.current.show(scene));
  return <View ref={holder} style={StyleSheet.absoluteFill} />;
}
