import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { tints } from '../constants/colors'
import { layout } from '../constants/layout'
import { ScaledView } from './ScaledView'
import { Sprite } from './Sprite'

const CANVAS = { width: 320, height: 250 }
const BLOB_WIDTH = 250
const BLOB_PATH = 'M160 8C232 8 287 54 287 120C287 192 232 242 160 242C86 242 35 192 35 120C35 56 90 8 160 8Z'
const SPARKLE_PATH = 'M0-10Q1.600-1.600 10 0Q1.600 1.600 0 10Q-1.600 1.600-10 0Q-1.600-1.600 0-10Z'

/**
 * A `sprite`, or `children`, on a tinted shape with sparkles. `size` is the shape's width. `children` are laid
 * out for a `size` of 250 and scale with it. If `isResponsive`, it also scales with the window.
 */
export const Illustration = ({ sprite, accentSprite, tint = tints.orange, size = BLOB_WIDTH, isResponsive = true, children, style }) => {
  const { height } = useWindowDimensions()
  const scale = (size / BLOB_WIDTH) * (isResponsive ? getWindowScale(height) : 1)

  return (
    <ScaledView {...CANVAS} scale={scale} style={style}>
      <Svg {...CANVAS}>
        <Path d={BLOB_PATH} fill={tint} />
        <Path d={SPARKLE_PATH} fill='#FFA126' transform='translate(30 56) scale(1.1)' />
        <Path d={SPARKLE_PATH} fill='#8A6FE8' transform='translate(294 44) scale(0.8)' />
        <Path d={SPARKLE_PATH} fill='#35B6D6' transform='translate(302 200)' />
        <Circle cx={66} cy={16} r={4} fill='#6FD08C' />
        <Circle cx={16} cy={176} r={5} fill='#F78CB5' />
      </Svg>
      <View style={styles.content}>
        {sprite && <Sprite name={sprite} size={156} style={accentSprite && styles.tilted} />}
        {accentSprite && <Sprite name={accentSprite} size={68} style={styles.accent} />}
        {children}
      </View>
    </ScaledView>
  )
}

const getWindowScale = windowHeight => {
  if (windowHeight < layout.compactHeight) return 0.64
  return windowHeight > layout.tallHeight ? 1.25 : 1
}

const styles = StyleSheet.create({
  content: { position: 'absolute', ...CANVAS, alignItems: 'center', justifyContent: 'center' },
  tilted: { transform: [{ rotate: '-8deg' }] },
  accent: { position: 'absolute', right: 42, bottom: 36 }
})
