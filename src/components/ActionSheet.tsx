import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import { useIsOnline } from '@/store/connectivity';

import { RowGroup } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  tone?: Tone;
  /** A write is disabled while offline. */
  isWrite?: boolean;
  onPress(): void;
}

export function ActionRows({ actions }: { actions: SheetAction[] }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <RowGroup>
      {actions.map(({ label, description, icon, tone, isWrite = false, onPress }) => {
        const isBlocked = isWrite && !isOnline;
        return (
          <ListRow
            key={label}
            title={label}
            titleColor={tone === 'error' ? 'error' : 'text'}
            subtitle={isBlocked ? t('common.offline.actionBlocked') : description}
            leading={<IconTile icon={icon} tone={isBlocked ? 'neutral' : tone} />}
            hasChevron={false}
            disabled={isBlocked}
            onPress={() => onPress()}
          />
        );
      })}
    </RowGroup>
  );
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'onDismiss'> {
  actions: SheetAction[];
}

export function ActionSheet({ title, actions, onDismiss }: ActionSheetProps): ReactElement {
  const dismissingActions = actions.map((action) => ({
    ...action,
    onPress: () => {
      onDismiss();
      action.onPress();
    },
  }));
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <ActionRows actions={dismissingActions} />
    </Sheet>
  );
}
