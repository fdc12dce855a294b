import { getFrameGuideRegion } from './frameGuide'

const VIEW_SIZE = { width: 400, height: 400 }

describe('getFrameGuideRegion', () => {
  it('excludes the top and bottom that the view crops from a portrait photo', () => {
    const region = getFrameGuideRegion(VIEW_SIZE, { width: 800, height: 1200 })

    expect(region).toEqual({ left: 96, top: expect.closeTo(376), width: 608, height: expect.closeTo(448) })
  })

  it('excludes the sides that the view crops from a landscape photo', () => {
    const region = getFrameGuideRegion(VIEW_SIZE, { width: 1200, height: 800 })

    expect(region).toEqual({ left: 296, top: expect.closeTo(176), width: 608, height: expect.closeTo(448) })
  })
})
