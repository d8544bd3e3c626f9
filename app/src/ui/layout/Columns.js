import { Children } from 'react';
import { View } from 'react-native';
import Row from './Row.js';
import { useIsCramped } from './useIsCramped.js';

/** A Row whose children each get a line of their own when large text leaves too little width. */
export default function Columns({ gap, stackedGap, style, children }) {
  if (!useIsCramped()) {
    return (
      <Row gap={gap} style={style}>
        {children}
      </Row>
    );
  }
  return (
    <View style={[style, { alignItems: 'stretch', gap: stackedGap }]}>
      {Children.map(children, (child) => (
        <Row>{child}</Row>
      ))}
    </View>
  );
}
