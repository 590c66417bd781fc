import { StyleSheet, View } from 'react-native'
import { avatarColors } from '../constants/avatars'
import { Sprite } from './Sprite'

/** A profile's animal face on its colored circle. */
export const Avatar = ({ avatar, size = 48, style }) => (
  <View style={[styles.circle, { width: size, height: size, borderRadius: size / 2, backgroundColor: avatarColors[avatar] }, style]}>
    <Sprite name={avatar} size={size * 0.72} />
  </View>
)

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' }
})
