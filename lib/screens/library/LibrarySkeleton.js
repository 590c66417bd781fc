import { Skeleton } from '@rneui/themed'
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '../../constants/layout'
import { COVER_GAP, useCoverLayout } from './useCoverLayout'

export const LibrarySkeleton = () => {
  const { columnCount, width, height } = useCoverLayout()

  return (
    <View style={styles.container}>
      <Skeleton height={326} style={styles.card} />
      <Skeleton width={140} height={26} style={styles.cover} />
      <View style={styles.row}>
        {Array.from({ length: columnCount }, (_, index) => <Skeleton key={index} width={width} height={height} style={styles.cover} />)}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row', gap: COVER_GAP },
  card: { borderRadius: radii.card },
  cover: { borderRadius: radii.input }
})
