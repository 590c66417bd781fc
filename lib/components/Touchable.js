import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics'
import { Pressable, StyleSheet } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

/** A Pressable that moves down, dims and gives haptic feedback. With reduced motion it does not move. */
export const Touchable = ({ onPress, style, ...props }) => {
  const pressedStyle = [styles.dimmed, !useReducedMotion() && styles.lowered]

  const handlePress = () => {
    impactAsync(ImpactFeedbackStyle.Light)
    onPress?.()
  }

  return <Pressable accessibilityRole='button' {...props} style={({ pressed }) => [style, pressed && pressedStyle]} onPress={handlePress} />
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  lowered: { transform: [{ translateY: 3 }] }
})
