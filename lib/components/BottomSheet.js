import { Overlay } from '@rneui/themed'
import { useEffect } from 'react'
import { Pressable, ScrollView, StyleSheet, View } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAdultGate } from '../adultGate/AdultGateContext'
import { colors } from '../constants/colors'
import { contentColumn, layout, radii, spacing } from '../constants/layout'
import { durations } from '../constants/motion'

const SLIDE_DISTANCE = 320

/**
 * A modal sheet at the bottom of the window. The scrim, Android's back button and the screen reader's escape
 * gesture call `onClose`. It builds on Overlay, because the library's BottomSheet does not avoid the keyboard.
 */
export const BottomSheet = ({ isVisible, onClose, isDimmed = true, backgroundColor = colors.surface, children, style }) => {
  const insets = useSafeAreaInsets()
  // A modal would otherwise stay on top of an adult gate that has closed again.
  const { isClosed: isGateClosed } = useAdultGate()
  const offset = useSharedValue(SLIDE_DISTANCE)
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : SLIDE_DISTANCE, { duration: durations.sheet, easing: Easing.out(Easing.cubic) }))
  }, [isVisible, offset])

  return (
    <Overlay
      fullScreen
      statusBarTranslucent
      navigationBarTranslucent
      animationType='fade'
      isVisible={isVisible && !isGateClosed}
      onBackdropPress={onClose}
      backdropStyle={[!isDimmed && styles.undimmedBackdrop]}
    >
      <Pressable testID='sheet-scrim' accessible={false} tabIndex={-1} onPress={onClose} style={[styles.scrim, { minHeight: insets.top + spacing.xl }]} />
      <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, !isDimmed && styles.undimmedSheet, { backgroundColor }, slideStyle]}>
        <View style={styles.handle} />
        <ScrollView
          keyboardShouldPersistTaps='handled'
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.md) }, style]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1 },
  sheet: { ...contentColumn, flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  undimmedBackdrop: { backgroundColor: colors.transparent },
  undimmedSheet: { boxShadow: '0 -4px 24px #16335B40' },
  handle: { alignSelf: 'center', width: 44, height: 5, marginVertical: 10, borderRadius: radii.pill, backgroundColor: '#7F8BA066' },
  content: { paddingHorizontal: layout.screenPadding, paddingTop: spacing.xxs }
})
