export function useMediaSource() {
  return null;
}
