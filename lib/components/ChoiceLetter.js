import { StyleSheet, View } from 'react-native'
import { Text } from './Text'

export const CHOICE_LETTERS = ['A', 'B', 'C']

/** The disc with the letter of the choice at `index`. */
export const ChoiceLetter = ({ index, size, color, backgroundColor }) => (
  <View aria-hidden style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}>
    <Text variant='heading' color={color} maxFontSizeMultiplier={1.2} style={{ fontSize: size / 2, lineHeight: size * 0.65 }}>
      {CHOICE_LETTERS[index]}
    </Text>
  </View>
)

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' }
})
