import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from '../lib/feedback.js';

/** Asks before a screen with unsaved content is left. Call the returned function once the content is saved. */
export function useLeaveGuard(hasUnsavedContent) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedContent, async ({ data }) => {
    const question = {
      title: t('leave.title'),
      message: t('leave.message'),
      yes: t('common.discard'),
      no: t('leave.stay'),
      danger: true,
    };
    if (isReleased.current || (await ask(question))) navigation.dispatch(data.action);
  });

  return () => {
    isReleased.current = true;
  };
}
