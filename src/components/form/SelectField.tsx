import { useContext, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { useFieldStyles } from './fieldStyles';
import { ScrollToFieldContext } from './ScrollToFieldContext';

interface SelectFieldProps extends FieldLabelProps {
  /** A form calls `focus` on its first invalid field, which scrolls this one into view. */
  ref?: Ref<{ focus(): void }>;
  icon: IconName;
  valueText: string | null | undefined;
  placeholder: string;
  error?: string;
  hasChevron?: boolean;
  onPress(): void;
}

/** A field that opens a picker. */
export function SelectField({
  ref,
  icon,
  valueText,
  placeholder,
  hasChevron = true,
  onPress,
  ...frameProps
}: SelectFieldProps): ReactElement {
  const styles = useFieldStyles();
  const scrollToField = useContext(ScrollToFieldContext);
  const frameRef = useRef<View>(null);
  const text = valueText || placeholder;

  useImperativeHandle(ref, () => ({
    focus: () => frameRef.current && scrollToField?.(frameRef.current),
  }));

  return (
    <View ref={frameRef}>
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
    </View>
  );
}
