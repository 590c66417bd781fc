import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { App } from './lib/App'
import { createDeviceServices } from './lib/services/deviceServices'

preventAutoHideAsync()

const services = createDeviceServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL })

registerRootComponent(() => <App services={services} />)
