import { Platform } from 'react-native';

/** For a long list's content. When one cell changes, a browser's flexbox lays out every cell again. */
export const cellStack = Platform.select({ web: { display: 'block' }, default: {} });
