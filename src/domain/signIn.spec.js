import { isEmailAddress, parseCodeInput } from './signIn'

describe('isEmailAddress', () => {
  it.each(['aiko@example.com', ' Aiko@Example.com ', 'ａｉｋｏ＠ｅｘａｍｐｌｅ．ｃｏｍ'])('accepts %p', text => {
    expect(isEmailAddress(text)).toBe(true)
  })

  it.each(['', 'aiko', 'aiko@example', 'ai ko@example.com'])('rejects %p', text => {
    expect(isEmailAddress(text)).toBe(false)
  })
})

describe('parseCodeInput', () => {
  it.each(['407123', ' 407 123 ', '４０７１２３', 'Code: 407-123'])('reads %p as 407123', text => {
    expect(parseCodeInput(text, '')).toBe('407123')
  })

  it('starts a new code when typing continues after a complete one', () => {
    expect(parseCodeInput('4071239', '407123')).toBe('9')
  })
})
