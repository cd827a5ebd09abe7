import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { useFieldStyles } from './fieldStyles';

interface SelectFieldProps extends FieldLabelProps {
  icon: IconName;
  valueText: string | null | undefined;
  placeholder: string;
  error?: string;
  hasChevron?: boolean;
  onPress(): void;
}

/** A field that opens a picker. */
export function SelectField({
  icon,
  valueText,
  placeholder,
  hasChevron = true,
  onPress,
  ...frameProps
}: SelectFieldProps): ReactElement {
  const styles = useFieldStyles();
  const text = valueText || placeholder;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text}`}
        onPress={onPress}
        style={[styles.box, frameProps.error !== undefined && styles.invalid]}
      >
        <Icon name={icon} size={18} color="textTertiary" />
        <AppText color={valueText ? 'text' : 'textTertiary'} style={styles.selectText}>
          {text}
        </AppText>
        {hasChevron && (
          <View style={styles.adornment}>
            <Icon name="chevron-down" size={16} color="textTertiary" />
          </View>
        )}
      </Touchable>
    </FieldFrame>
  );
}
