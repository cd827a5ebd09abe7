import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Column } from './Layout';

interface DetailFieldProps {
  label: string;
  /** Nothing renders for an empty value. */
  value: string | null | undefined;
  /** Takes a full line, in regular weight: for notes and other prose. */
  isParagraph?: boolean;
}

/** A read-only value under its label. Put several in a wrapping `Row`. */
export function DetailField({ label, value, isParagraph }: DetailFieldProps): ReactElement | null {
  if (!value) {
    return null;
  }
  return (
    <Column style={isParagraph ? styles.paragraph : styles.field}>
      <AppText variant="caption" color="textTertiary">
        {label}
      </AppText>
      <AppText selectable variant={isParagraph ? 'detail' : 'detailStrong'}>
        {value}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { minWidth: '29%', maxWidth: '100%', gap: 2 },
  paragraph: { width: '100%', gap: 2 },
});
