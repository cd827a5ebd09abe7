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
  // Each half wraps as a unit, so chips that do not fit one line make two even lines.
  const middleIndex = Math.ceil(options.length / 2);
  const halves = [options.slice(0, middleIndex), options.slice(middleIndex)];

  return (
    <FieldFrame error={fieldState.error?.message} {...labelProps}>
      <Row wrap role="radiogroup" aria-label={labelProps.label} style={styles.options}>
        {halves.map((half, index) => (
          <Row wrap key={index} style={styles.half}>
            {half.map(({ value, label }) => (
              <Chip
                key={value}
                label={label}
                isSelected={value === field.value}
                onPress={() => field.onChange(value)}
                style={styles.chip}
              />
            ))}
          </Row>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { gap: 6 },
  half: { flexGrow: 1, maxWidth: '100%', gap: 6 },
  chip: { flexGrow: 1 },
});
