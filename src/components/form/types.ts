import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import type { FieldLabelProps } from './FieldFrame';

/** Binds a labelled field to a text value of a react-hook-form form. */
export interface FieldProps<Values extends FieldValues, Output> extends FieldLabelProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
}
