import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { App } from '../lib/App'
import { DevMenu } from './DevMenu'
import { createDevServices } from './devServices'

preventAutoHideAsync()

const services = createDevServices()

registerRootComponent(() => (
  <DevMenu services={services}>
    <App services={services} />
  </DevMenu>
))
