import { StyleSheet, View } from 'react-native'

/** Decorative content that is laid out at `width` by `height`, and drawn and measured at `scale` times that size. */
export const ScaledView = ({ width, height, scale, children, style }) => (
  <View aria-hidden style={[styles.frame, { width: width * scale, height: height * scale }, style]}>
    <View style={{ width, height, transform: [{ scale }] }}>{children}</View>
  </View>
)

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' }
})
