import { getFrameGuideRegion } from './frameGuide'

describe('getFrameGuideRegion', () => {
  it('excludes the top and bottom that the viewfinder crops from a portrait photo', () => {
    expect(getFrameGuideRegion({ width: 960, height: 1280 })).toEqual({ left: 120, top: 415, width: 720, height: 450 })
  })

  it('excludes the sides that the viewfinder crops from a landscape photo', () => {
    expect(getFrameGuideRegion({ width: 1280, height: 960 })).toEqual({ left: 208, top: 210, width: 864, height: 540 })
  })
})
