import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';

import { requestConfirmation, resolveConfirmation } from '@/store/confirmation';

export function confirmDiscard(textKey: 'discard' | 'stillSaving' = 'discard'): Promise<boolean> {
  return requestConfirmation({
    title: t(`common.${textKey}.title`),
    message: t(`common.${textKey}.message`),
    confirmLabel: t(`common.${textKey}.confirm`),
    cancelLabel: t(`common.${textKey}.cancel`),
    isDestructive: true,
  });
}

/**
 * Asks before leaving a screen with unsaved changes. Returns `leaveForm`, which a form calls once
 * its changes are saved. It calls `navigate` without asking, unless the user has already left.
 */
export function useDiscardGuard({
  isDirty,
  isSubmitting,
}: Pick<FormState<FieldValues>, 'isDirty' | 'isSubmitting'>): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);
  const textKey = isSubmitting ? 'stillSaving' : 'discard';

  usePreventRemove(isDirty, async ({ data }) => {
    if (isExitAllowed.current || (await confirmDiscard(textKey))) {
      navigation.dispatch(data.action);
    }
  });

  return (navigate = navigation.goBack) => {
    isExitAllowed.current = true;
    if (navigation.isFocused()) {
      resolveConfirmation(false);
      navigate();
    }
  };
}
