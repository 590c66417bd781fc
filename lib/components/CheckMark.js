import { StyleSheet, View } from 'react-native'
import { colors } from '../constants/colors'
import { radii } from '../constants/layout'
import { Icon } from './Icon'

/** The round mark of a selected tile. */
export const CheckMark = ({ color = colors.dark, size = 28, style }) => (
  <View style={[styles.circle, { width: size, height: size, backgroundColor: color }, style]}>
    <Icon name='check' size={size * 0.46} color={colors.textInverse} />
  </View>
)

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, borderWidth: 2, borderColor: colors.surface }
})
