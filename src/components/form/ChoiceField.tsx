import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Chip, type Option } from '../Chip';
import { Row } from '../Layout';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './types';

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labelProps
}: FieldProps<Values, Output> & { options: Option<string>[] }): ReactElement {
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
            style={styles.chip}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { gap: 6 },
  chip: { flexGrow: 1 },
});
