import { hasData, QueryState } from '../QueryState.js';
import { Screen } from '../screen/Screen.js';
import { useKit } from './useKit.js';

/** Waits for a record and for the drawing kit, then gives way to the screen `children(record, kit)`. */
export function PictureScreen({ title, query, children }) {
  const kit = useKit();
  const awaited = [query, kit].find((each) => !hasData(each));
  if (!awaited) return children(query.data, kit.data);
  return (
    <Screen dark title={title}>
      <QueryState query={awaited} />
    </Screen>
  );
}
