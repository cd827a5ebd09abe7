import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import type { FieldLabelProps } from './FieldFrame';

/** Binds a labelled field to a react-hook-form value of type `Value`. */
export interface FieldProps<
  Values extends FieldValues,
  Output,
  Value = string,
> extends FieldLabelProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}
