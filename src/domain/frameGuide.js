/** Width divided by height of the camera view, and of the photo shown in its place afterward. */
export const VIEWFINDER_ASPECT_RATIO = 1.2

/** The frame guide's size as a fraction of the viewfinder. The guide is centered. */
export const FRAME_GUIDE_RATIOS = { width: 0.75, height: 0.5625 }

/**
 * Returns the part of a photo that the driver saw inside the frame guide, in photo pixels.
 * The viewfinder scales the photo to cover its box and crops the overflow equally on both sides.
 *
 * @param {{ width: number, height: number }} photoSize
 */
export function getFrameGuideRegion (photoSize) {
  const visibleWidth = Math.min(photoSize.width, photoSize.height * VIEWFINDER_ASPECT_RATIO)
  const width = visibleWidth * FRAME_GUIDE_RATIOS.width
  const height = visibleWidth / VIEWFINDER_ASPECT_RATIO * FRAME_GUIDE_RATIOS.height

  return { left: (photoSize.width - width) / 2, top: (photoSize.height - height) / 2, width, height }
}
