import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { Sprite } from '../../components/Sprite'
import { colors } from '../../constants/colors'
import { radii } from '../../constants/layout'

const BAR_HEIGHT = 16
const STAR_SIZE = 38

// The server reports no progress, so the bar slows toward its end over the request's timeout.
const MAX_PERCENT = 94
const FILL_DURATION_MS = 30_000

export const LoadingBar = ({ label }) => {
  const percent = useSharedValue(8)
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }))

  useEffect(() => {
    percent.set(withTiming(MAX_PERCENT, { duration: FILL_DURATION_MS, easing: Easing.out(Easing.exp) }))
  }, [percent])

  return (
    <View accessible role='progressbar' aria-label={label} style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]}>
        <Sprite name='star' size={STAR_SIZE} style={styles.star} />
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  track: { width: '80%', maxWidth: 360, alignSelf: 'center', marginVertical: 10, borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.primary },
  star: { position: 'absolute', right: -STAR_SIZE / 2, top: (BAR_HEIGHT - STAR_SIZE) / 2 - 1 }
})
