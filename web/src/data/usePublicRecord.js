import { useEffect, useState } from 'react';
import { readJson } from './readJson.js';

/** `record` is undefined while it loads or `hasFailed`, and null if it does not exist. */
export function usePublicRecord(path) {
  const [state, setState] = useState({});
  useEffect(() => {
    readJson(path).then(
      (record) => setState({ record }),
      () => setState({ hasFailed: true }),
    );
  }, [path]);
  return state;
}
