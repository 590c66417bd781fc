import { Overlay } from '@rneui/themed'
import { useEffect, useState } from 'react'
import { Pressable, ScrollView, StyleSheet } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAdultGate } from '../adultGate/AdultGateContext'
import { colors } from '../constants/colors'
import { contentColumn, layout, radii, spacing } from '../constants/layout'
import { durations } from '../constants/motion'
import { SheetHandle } from './SheetHandle'

const SLIDE_DISTANCE = 320
const slideTiming = { duration: durations.sheet, easing: Easing.out(Easing.cubic) }

/**
 * A modal sheet at the bottom of the window. The scrim, a drag on the handle, Android's back button and the screen
 * reader's escape gesture call `onClose`. While it closes, it keeps the `children` that it last showed.
 *
 * iOS cannot present a modal while another is closing, so consecutive steps must be the `children` of one sheet.
 * It builds on Overlay, because the library's BottomSheet does not avoid the keyboard.
 */
export const BottomSheet = ({ isVisible, onClose, isDimmed = true, backgroundColor = colors.surface, children, style }) => {
  const insets = useSafeAreaInsets()
  // A modal would otherwise stay on top of an adult gate that has closed again.
  const { isClosed: isGateClosed } = useAdultGate()
  const [visibleChildren, setVisibleChildren] = useState(children)
  if (isVisible && children !== visibleChildren) setVisibleChildren(children)

  const offset = useSharedValue(SLIDE_DISTANCE)
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : SLIDE_DISTANCE, slideTiming))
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
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, !isDimmed && styles.undimmedSheet, !isVisible && styles.closingSheet, { backgroundColor }, slideStyle]}
      >
        <SheetHandle onDrag={distance => offset.set(distance)} onRelease={() => offset.set(withTiming(0, slideTiming))} onDismiss={onClose} />
        <ScrollView
          keyboardShouldPersistTaps='handled'
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.md) }, style]}
        >
          {visibleChildren}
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
  closingSheet: { pointerEvents: 'none' },
  content: { paddingHorizontal: layout.screenPadding }
})
