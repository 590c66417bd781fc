import { Linking, Platform, Share } from 'react-native'
import { StoreBilling } from '../../modules/store-billing'
import { createBillingStore } from './billingStore'
import { createNetwork } from './network'
import { createSpeechEngine } from './speechEngine'
import { secureTokenStorage } from './tokenStorage'

function share ({ url, title }) {
  // Android's share sheet ignores `url`.
  return Share.share(Platform.OS === 'ios' ? { url, title } : { message: url, title })
}

/** @returns {import('./ServicesContext').Services} */
export function createDeviceServices ({ apiUrl }) {
  return {
    apiUrl,
    fetch,
    WebSocket,
    tokenStorage: secureTokenStorage,
    speechEngine: createSpeechEngine(),
    network: createNetwork(),
    billingStore: createBillingStore(StoreBilling),
    share,
    openUrl: url => Linking.openURL(url)
  }
}
