export default function PhotoThumbnail() {
  return null;
}
