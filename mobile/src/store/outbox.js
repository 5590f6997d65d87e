import { createSelector, createSlice } from '@reduxjs/toolkit';

export const outbox = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: { outboxChanged: (_, { payload }) => payload },
});

export const { outboxChanged } = outbox.actions;

export const selectUnsent = createSelector([outbox.selectSlice], (entries) =>
  entries.filter(({ status }) => status !== 'sent'),
);
