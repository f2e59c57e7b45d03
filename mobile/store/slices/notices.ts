import { createSlice, nanoid, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import type { MessageKey, MessageValues } from '@/locales/translate';

export const noticeDurationMs = 5000;

export interface Notice {
  id: string;
  messageKey: MessageKey;
  values?: MessageValues;
  undoAction?: UnknownAction;
}

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as Notice[],
  reducers: {
    noticeShown: {
      prepare: (notice: Omit<Notice, 'id'>) => ({ payload: { ...notice, id: nanoid() } }),
      // Each undo keeps its own notice. A repeated plain message replaces the earlier one.
      reducer: (notices, { payload }: PayloadAction<Notice>) => [
        ...notices.filter(
          (notice) => notice.undoAction || notice.messageKey !== payload.messageKey,
        ),
        payload,
      ],
    },
    noticeDismissed: (notices, { payload: noticeId }: PayloadAction<string>) =>
      notices.filter((notice) => notice.id !== noticeId),
  },
});

export const { noticeShown, noticeDismissed } = noticesSlice.actions;
