import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Chip, type Option } from './Chip';

export interface OptionGroupProps<Value> {
  accessibilityLabel: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A single-choice line of chips that scrolls to the edges of the screen. */
export function FilterChips<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={accessibilityLabel}
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
