import { StyleSheet, View } from 'react-native'
import { colors } from '../constants/colors'
import { layout, radii, shadow } from '../constants/layout'

/** A white, rounded surface. A card without padding clips its children to its corners. */
export const Card = ({ isPadded = true, backgroundColor = colors.surface, style, ...props }) => (
  <View style={[styles.card, isPadded ? styles.padded : styles.clipped, { backgroundColor }, style]} {...props} />
)

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, ...shadow },
  padded: { padding: layout.cardPadding },
  clipped: { overflow: 'hidden' }
})
