import { StyleSheet, View } from 'react-native'
import { Sprite } from './Sprite'

/** A sprite with an oval shadow on the ground. */
export const StandingSprite = ({ name, size, style }) => (
  <View style={style}>
    <View style={styles.shadow} />
    <Sprite name={name} size={size} />
  </View>
)

const styles = StyleSheet.create({
  shadow: { position: 'absolute', left: '10%', bottom: '-2%', width: '80%', height: '11%', borderRadius: '50%', backgroundColor: '#10204A2E' }
})
