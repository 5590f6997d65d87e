import { shallowEqual, useSelector } from 'react-redux';

/** The outbox entries of these writes that reads do not show yet, oldest first. */
export const usePendingWrites = (...writes) =>
  useSelector(
    (state) =>
      state.outbox.filter(
        ({ kind, status }) => status !== 'refused' && writes.some((write) => write.kind === kind),
      ),
    shallowEqual,
  );
