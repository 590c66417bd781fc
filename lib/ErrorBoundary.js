import { hide as hideSplashScreen } from 'expo-splash-screen'
import { Component } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionBar } from './components/ActionBar'
import { Button } from './components/Button'
import { EmptyState } from './components/EmptyState'
import { Screen } from './components/Screen'
import { tints } from './constants/colors'

function CrashScreen ({ onRetry }) {
  const { t } = useTranslation()
  return (
    <Screen footer={<ActionBar><Button title={t('common.tryAgain')} icon='rotate-right' onPress={onRetry} /></ActionBar>}>
      <EmptyState isSpoken sprite='compass' tint={tints.orange} title={t('crash.title')} message={t('crash.message')} />
    </Screen>
  )
}

/** Replaces `children` after a rendering error. Trying again remounts them, which returns to the first screen. */
export class ErrorBoundary extends Component {
  state = { hasError: false }

  static getDerivedStateFromError () {
    return { hasError: true }
  }

  componentDidCatch () {
    hideSplashScreen()
  }

  render () {
    return this.state.hasError ? <CrashScreen onRetry={() => this.setState({ hasError: false })} /> : this.props.children
  }
}
