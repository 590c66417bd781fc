import { render } from '@testing-library/react-native'
import { App } from '../../lib/App'
import { createEnvironment, flushEffects } from './render'

/**
 * Not exported from the index, because importing it loads every screen.
 *
 * @param {import('./render').RenderOptions} [options]
 */
export async function renderApp (options) {
  const environment = createEnvironment(options)
  const view = render(<App services={environment.services} />)
  await flushEffects()
  return { ...view, ...environment }
}
