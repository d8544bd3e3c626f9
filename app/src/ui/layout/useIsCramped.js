import { useWindowDimensions } from 'react-native';

// The window's width in points of normal text. The smallest phone has 320.
const LEAST_FOR_COLUMNS = 300;

/** Whether large text leaves too little width for things to stand beside a row's words. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_FOR_COLUMNS;
}
