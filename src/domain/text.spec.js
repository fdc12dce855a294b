import { matchesSearch } from './text'

describe('matchesSearch', () => {
  it.each(['', '2187', '21 87', 'shn hiace', 'ＨＩＡＣＥ'])('finds a vehicle by "%s"', searchText => {
    expect(matchesSearch('Hiace 2 SHN 400 · 21-87', searchText)).toBe(true)
  })

  it('requires every word', () => {
    expect(matchesSearch('Hiace 2 SHN 400 · 21-87', 'hiace 55')).toBe(false)
  })
})
