import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/Amount';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';

/** The trailing amount of a `ListRow`, above an optional caption. */
export function CaptionedAmount({
  caption,
  ...amountProps
}: ComponentProps<typeof Amount> & { caption: string | null }): ReactElement {
  return (
    <Column align="flex-end" style={styles.column}>
      <Amount {...amountProps} />
      {caption && (
        <AppText variant="caption" color="textTertiary">
          {caption}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Keeps the column at the row's end when it wraps below the title.
  column: { marginLeft: 'auto', gap: 1 },
});
