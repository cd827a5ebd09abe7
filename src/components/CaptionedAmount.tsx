import type { ComponentProps, ReactElement } from 'react';

import { Amount } from './Amount';
import { AppText } from './AppText';
import { Column } from './Layout';

/** The trailing amount of a `ListRow`, above an optional caption. */
export function CaptionedAmount({
  caption,
  ...amountProps
}: ComponentProps<typeof Amount> & { caption: string | null }): ReactElement {
  return (
    <Column align="flex-end">
      <Amount {...amountProps} />
      {caption && (
        <AppText variant="caption" color="textTertiary">
          {caption}
        </AppText>
      )}
    </Column>
  );
}
