import PhoneFormData from 'react-native/Libraries/Network/FormData'
import { Headers, Request, Response } from 'whatwg-fetch'

// Jest provides Node's implementations. These are the ones that React Native installs on a phone.
Object.assign(global, { FormData: PhoneFormData, Headers, Request, Response })
