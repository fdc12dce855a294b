import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useAsyncAction } from '../../hooks'
import { requestSignInCode, selectUser } from '../../store/auth'
import { CodeStep } from './components/CodeStep'
import { EmailStep } from './components/EmailStep'

export function SignInScreen () {
  const dispatch = useDispatch()
  const expiredUser = useSelector(selectUser)
  const [email, setEmail] = useState(expiredUser?.email ?? '')
  const [codeSentAtMs, setCodeSentAtMs] = useState(null)
  const codeRequest = useAsyncAction(async () => {
    await dispatch(requestSignInCode(email))
    setCodeSentAtMs(Date.now())
  })

  function changeEmail (text) {
    setEmail(text)
    codeRequest.clearError()
  }

  function showEmailStep () {
    setCodeSentAtMs(null)
    codeRequest.clearError()
  }

  if (codeSentAtMs === null) {
    return <EmailStep email={email} onChangeEmail={changeEmail} codeRequest={codeRequest} />
  }
  return (
    <CodeStep
      key={codeSentAtMs}
      email={email}
      codeSentAtMs={codeSentAtMs}
      codeRequest={codeRequest}
      onChangeEmail={showEmailStep}
    />
  )
}
