import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '../Layout';

const MIN_FIELD_WIDTH = 150;

/** Two fields side by side. They stack on a narrow phone or with large text. */
export function FieldPair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const style = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <Row wrap gap="md" align="flex-start">
      <View style={style}>{children[0]}</View>
      <View style={style}>{children[1]}</View>
    </Row>
  );
}
