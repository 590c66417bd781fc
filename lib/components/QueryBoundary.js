import { Skeleton } from '@rneui/themed'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { isOfflineError } from '../api'
import { tints } from '../constants/colors'
import { radii, spacing } from '../constants/layout'
import { Button } from './Button'
import { EmptyState } from './EmptyState'

/**
 * Renders `children(query.data)`, or the query's loading, offline, error or empty state.
 * Cached data is shown even when the latest fetch failed.
 */
export const QueryBoundary = ({ query, skeleton = <CardSkeletons />, isEmpty, empty, isSpoken = false, children }) => {
  const { t } = useTranslation()

  if (query.data !== undefined) return isEmpty?.(query.data) ? empty : children(query.data)

  if (!query.error && !query.isSuccess) {
    return <View accessible role='progressbar' aria-label={t('common.loading')} style={styles.loading}>{skeleton}</View>
  }

  const isOffline = isOfflineError(query.error)
  return (
    <EmptyState
      isSpoken={isSpoken}
      sprite={isOffline ? 'satellite-antenna' : 'construction'}
      tint={isOffline ? tints.blue : tints.orange}
      title={t(isOffline ? 'errors.offline' : 'common.errorTitle')}
      message={t(isOffline ? 'common.offlineHint' : 'common.errorMessage')}
    >
      <Button variant='dark' icon='rotate-right' title={t('common.tryAgain')} isLoading={query.isFetching} onPress={() => query.refetch()} />
    </EmptyState>
  )
}

const CardSkeletons = () => (
  <View style={styles.cards}>
    <Skeleton height={180} style={styles.card} />
    <Skeleton height={96} style={styles.card} />
    <Skeleton height={96} style={styles.card} />
  </View>
)

const styles = StyleSheet.create({
  loading: { flexGrow: 1 },
  cards: { gap: spacing.sm },
  card: { borderRadius: radii.card }
})
