import { StyleSheet, View } from 'react-native'
import { costumes, helmet } from '../../assets/scenes/costumes'
import { themes } from '../constants/themes'
import { Sprite } from './Sprite'
import { VectorImage } from './VectorImage'

const COSTUME_SIZE = { width: 120, height: 154 }
const FACE = { x: 20, y: 8, size: 80 }
const FACE_IN_HELMET = { x: 24, y: 13, size: 72 }

/** A profile's avatar in the costume of `theme`. */
export const Hero = ({ theme, avatar, width = COSTUME_SIZE.width, style }) => {
  const { hasHelmet } = themes[theme]
  const face = hasHelmet ? FACE_IN_HELMET : FACE
  const scale = width / COSTUME_SIZE.width
  const size = { width, height: COSTUME_SIZE.height * scale }

  return (
    <View aria-hidden style={[size, style]}>
      <VectorImage xml={costumes[theme]} {...size} />
      <Sprite name={avatar} size={face.size * scale} style={[styles.layer, { left: face.x * scale, top: face.y * scale }]} />
      {hasHelmet && <VectorImage xml={helmet} {...size} style={styles.layer} />}
    </View>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' }
})
