import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics'
import { Pressable } from 'react-native'
import Animated, { ReduceMotion, useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated'
import { durations } from '../constants/motion'

const PRESS_OFFSET = 3
const PRESS_OPACITY_LOSS = 0.2
const pressTiming = { duration: durations.press, reduceMotion: ReduceMotion.Never }

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

/** A Pressable that moves down, dims and gives haptic feedback. With reduced motion it does not move. */
export const Touchable = ({ onPress, style, ...props }) => {
  const offset = useReducedMotion() ? 0 : PRESS_OFFSET
  const pressProgress = useSharedValue(0)
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * PRESS_OPACITY_LOSS,
    transform: [{ translateY: pressProgress.get() * offset }]
  }))

  const handlePress = () => {
    impactAsync(ImpactFeedbackStyle.Light)
    onPress?.()
  }

  return (
    <AnimatedPressable
      accessibilityRole='button'
      {...props}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, pressTiming))}
      onPressOut={() => pressProgress.set(withTiming(0, pressTiming))}
      style={[pressStyle, style]}
    />
  )
}
