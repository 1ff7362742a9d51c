import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_SIZE = { width: 360, height: 600 };

/** True on the smallest phones and on any phone in landscape. */
export function useIsCompactLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width < MIN_REGULAR_SIZE.width || height < MIN_REGULAR_SIZE.height;
}
