import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { colors } from '../../constants/colors'
import { layout, radii, spacing } from '../../constants/layout'

const THUMB_SIZE = 26
const THUMB_TRAVEL = 20
const TRACK_PADDING = 3
const SLIDE_DURATION_MS = 150

/** The whole row is the switch, for a finger and for a screen reader. The toggle only shows its state. */
export const SwitchRow = ({ title, hint, value, onChange }) => {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) }]
  }))

  return (
    <Touchable role='switch' aria-checked={value} accessibilityLabel={title} accessibilityHint={hint} onPress={() => onChange(!value)} style={styles.row}>
      <View style={styles.texts}>
        <Text variant='label'>{title}</Text>
        <Text variant='footnote' color={colors.textSecondary}>{hint}</Text>
      </View>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.touchTarget,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider
  },
  texts: { flex: 1 },
  track: { padding: TRACK_PADDING, paddingRight: TRACK_PADDING + THUMB_TRAVEL, borderRadius: radii.pill, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.success },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: colors.surface }
})
