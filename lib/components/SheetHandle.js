import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors } from '../constants/colors'
import { radii, spacing } from '../constants/layout'

const DISMISS_DISTANCE = 80

/** The grip of a sheet. It reports the downward drag distance, and calls `onDismiss` after a long drag's `onRelease`. */
export const SheetHandle = ({ onDrag, onRelease, onDismiss }) => {
  const startY = useRef(0)
  const getDistance = ({ nativeEvent }) => Math.max(0, nativeEvent.pageY - startY.current)

  const handleRelease = event => {
    onRelease()
    if (getDistance(event) >= DISMISS_DISTANCE) onDismiss()
  }

  return (
    <View
      testID='sheet-handle'
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => { startY.current = nativeEvent.pageY }}
      onResponderMove={event => onDrag(getDistance(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={onRelease}
      style={styles.touchArea}
    >
      <View style={styles.bar} />
    </View>
  )
}

const styles = StyleSheet.create({
  touchArea: { alignItems: 'center', paddingTop: 10, paddingBottom: spacing.md },
  bar: { width: 44, height: 5, borderRadius: radii.pill, backgroundColor: colors.outline, opacity: 0.4 }
})
