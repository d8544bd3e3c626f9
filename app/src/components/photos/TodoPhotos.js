export default function TodoPhotos() {
  return null;
}
