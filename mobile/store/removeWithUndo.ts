import type { UnknownAction } from '@reduxjs/toolkit';
import type { MessageKey, MessageValues } from '@/locales/translate';
import { noticeShown } from './slices/notices';
import type { AppThunk } from './types';

export function removeWithUndo(
  removeAction: UnknownAction,
  undoAction: UnknownAction,
  messageKey: MessageKey,
  values?: MessageValues,
): AppThunk<void> {
  return (dispatch) => {
    dispatch(removeAction);
    dispatch(noticeShown({ messageKey, values, undoAction }));
  };
}
