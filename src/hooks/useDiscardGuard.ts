import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/store/confirmation';

/**
 * Asks before leaving a screen with unsaved changes. Returns `allowExit`, which a form calls once
 * its changes are saved and before it navigates.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldExit =
      isExitAllowed.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (shouldExit) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isExitAllowed.current = true;
  };
}
