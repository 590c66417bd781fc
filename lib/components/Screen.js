import { StatusBar } from 'expo-status-bar'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors } from '../constants/colors'
import { contentColumn, layout, spacing } from '../constants/layout'
import { ContentScrollView } from './ContentScrollView'

/**
 * The frame of a screen: safe areas, keyboard avoidance, a fixed `header` and `footer`, and a content column.
 * A screen with its own list sets `isScrollable` and `isPadded` to false. `backdrop` is drawn behind everything.
 */
export const Screen = ({
  header, footer, backdrop, children, isScrollable = true, isPadded = true,
  backgroundColor = colors.background, contentStyle, scrollRef, scrollProps, style
}) => {
  const insets = useSafeAreaInsets()
  const bottomInset = footer ? 0 : insets.bottom
  const columnStyle = [styles.column, isPadded && styles.padded, contentStyle]

  // Android is edge-to-edge and does not resize for the keyboard, so both platforms need padding.
  return (
    <KeyboardAvoidingView behavior='padding' style={[styles.fill, { backgroundColor }, style]}>
      <StatusBar style='dark' />
      {backdrop}
      <View style={[styles.header, { paddingTop: Math.max(insets.top, spacing.sm) }]}>{header}</View>
      {isScrollable
        ? (
          <ContentScrollView
            ref={scrollRef}
            hasFooter={Boolean(footer)}
            contentContainerStyle={[styles.scrollContent, { paddingBottom: bottomInset }]}
            {...scrollProps}
          >
            <View style={columnStyle}>{children}</View>
          </ContentScrollView>
          )
        : <View style={[styles.fill, columnStyle, { marginBottom: bottomInset }]}>{children}</View>}
      {footer}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { zIndex: 1 },
  scrollContent: { flexGrow: 1 },
  column: { ...contentColumn, flexGrow: 1 },
  padded: { paddingHorizontal: layout.screenPadding, paddingTop: spacing.xxs, paddingBottom: spacing.md }
})
