import { StyleSheet, View } from 'react-native'
import { colors } from '../constants/colors'
import { Icon } from './Icon'
import { Sprite } from './Sprite'

/** A `sprite` or an `icon` on a tinted, rounded square. */
export const IconTile = ({ sprite, icon, tint = colors.background, color, size = 44, style }) => (
  <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.32, backgroundColor: tint }, style]}>
    {sprite ? <Sprite name={sprite} size={size * 0.68} /> : <Icon name={icon} size={size * 0.4} color={color} />}
  </View>
)

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' }
})
