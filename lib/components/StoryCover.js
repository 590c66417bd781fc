import { StyleSheet, View } from 'react-native'
import { backgrounds } from '../../assets/scenes/backgrounds'
import { themes } from '../constants/themes'
import { StandingSprite } from './StandingSprite'
import { VectorImage } from './VectorImage'

/** A theme's background with one sprite. Without `spriteId` it shows the theme's own sprite. */
export const StoryCover = ({ theme, spriteId, width, height, radius = 16, hasSpine = false, style }) => (
  <View aria-hidden style={[styles.cover, { width, height, borderRadius: radius }, hasSpine && styles.book, style]}>
    <VectorImage xml={backgrounds[theme]} width={width} height={height} style={styles.background} />
    <StandingSprite
      name={spriteId ?? themes[theme].coverSpriteId}
      size={Math.min(width, height) * 0.72}
      style={{ marginBottom: height * 0.09 }}
    />
    {hasSpine && <View style={styles.spine} />}
  </View>
)

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  book: { borderTopLeftRadius: 6, borderBottomLeftRadius: 6, paddingLeft: 6 },
  background: { position: 'absolute', top: 0, left: 0 },
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 9,
    borderRightWidth: 1.5,
    borderColor: '#FFFFFF80',
    backgroundColor: '#10204A29'
  }
})
