/** The frame guide's size as a fraction of the camera view. The guide is centered. */
export const FRAME_GUIDE_RATIOS = { width: 0.76, height: 0.56 }

/**
 * Returns the part of a photo that the driver saw inside the frame guide, in photo pixels.
 * The camera view scales the photo to cover its box and crops the overflow equally on both sides.
 *
 * @param {{ width: number, height: number }} viewSize
 * @param {{ width: number, height: number }} photoSize
 */
export function getFrameGuideRegion (viewSize, photoSize) {
  const coverScale = Math.max(viewSize.width / photoSize.width, viewSize.height / photoSize.height)
  const width = viewSize.width * FRAME_GUIDE_RATIOS.width / coverScale
  const height = viewSize.height * FRAME_GUIDE_RATIOS.height / coverScale

  return { left: (photoSize.width - width) / 2, top: (photoSize.height - height) / 2, width, height }
}
