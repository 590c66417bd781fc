import { Image, StyleSheet, View } from 'react-native'
import { COVER_ASPECT_RATIO, covers } from '../../assets/scenes/covers'
import { themes } from '../constants/themes'
import { StandingSprite } from './StandingSprite'

const SPINE_PADDING = 6

/** The smallest size at which the background covers `width` by `height`. */
const getBackgroundSize = (width, height) => ({
  width: Math.max(width, height * COVER_ASPECT_RATIO),
  height: Math.max(height, width / COVER_ASPECT_RATIO)
})

/** A theme's background with one sprite. Without `spriteId` it shows the theme's own sprite. */
export const StoryCover = ({ theme, spriteId, width, height, radius = 16, hasSpine = false }) => (
  <View aria-hidden style={[styles.cover, { width, height, borderRadius: radius }, hasSpine && styles.book]}>
    <Image source={covers[theme]} fadeDuration={0} style={[styles.background, getBackgroundSize(width + SPINE_PADDING, height)]} />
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
  book: { borderTopLeftRadius: 6, borderBottomLeftRadius: 6, paddingLeft: SPINE_PADDING },
  background: { position: 'absolute', bottom: 0, alignSelf: 'center' },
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
