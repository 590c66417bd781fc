import { StyleSheet, View } from 'react-native'
import { colors } from '../constants/colors'
import { radii, spacing } from '../constants/layout'
import { Text } from './Text'

/** Shows `value` one digit to a box, with a caret in the next empty box. It takes no input itself. */
export const DigitBoxes = ({ value, length, hasError = false, isFocused = true, style, ...props }) => (
  <View style={[styles.row, style]} {...props}>
    {Array.from({ length }, (_, index) => {
      const isActive = isFocused && index === value.length
      return (
        <View key={index} style={[styles.box, isActive && styles.active, hasError && styles.invalid]}>
          {isActive ? <View style={styles.caret} /> : <Text variant='display' maxFontSizeMultiplier={1.3} style={styles.digit}>{value[index]}</Text>}
        </View>
      )
    })}
  </View>
)

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  box: {
    flex: 1,
    maxWidth: 60,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.input,
    borderColor: colors.outline,
    backgroundColor: colors.surface
  },
  active: { borderWidth: 3, borderColor: colors.dark },
  invalid: { borderColor: colors.error },
  caret: { width: 2, height: 28, backgroundColor: colors.dark },
  digit: { fontSize: 28 }
})
