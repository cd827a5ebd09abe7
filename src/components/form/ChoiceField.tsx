import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Chip, type Option } from '../Chip';
import { Row } from '../Layout';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './types';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: Option<string>[];
  /** Limits a line to three chips, for options that never fit on one line. */
  isGrid?: boolean;
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  isGrid = false,
  ...labelProps
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message} {...labelProps}>
      <Row wrap role="radiogroup" aria-label={labelProps.label} style={styles.options}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
            style={[styles.chip, isGrid && styles.gridChip]}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { gap: 6 },
  chip: { flexGrow: 1 },
  gridChip: { minWidth: '29%' },
});
