/** The Photos part of the Progress tab and of client detail. It scrolls itself. */
export function PhotosPane() {
  return null; // SLOT
}
