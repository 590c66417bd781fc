import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Svg, { Path } from 'react-native-svg'
import { Sprite } from '../../components/Sprite'
import { spacing } from '../../constants/layout'

const CANVAS = { width: 390, height: 180 }
const MAX_WINDOW_HEIGHT_RATIO = 0.3

const SPRITES = [
  { name: 'deciduous-tree', x: 10, y: 26, size: 80 },
  { name: 'evergreen-tree', x: 78, y: 51, size: 44 },
  { name: 'castle', x: 220, y: 4, size: 68 },
  { name: 'evergreen-tree', x: 320, y: 49, size: 60 },
  { name: 'tulip', x: 56, y: 117, size: 30 },
  { name: 'mushroom', x: 298, y: 126, size: 24 }
]

/** Hills and a trail to a castle, at the end of a Screen's content. It extends over the Screen's padding to the window's edges. */
export const Landscape = () => {
  const { width, height } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const scale = width / CANVAS.width
  const visibleHeight = Math.min(CANVAS.height * scale, height * MAX_WINDOW_HEIGHT_RATIO)

  return (
    <View aria-hidden style={[styles.landscape, { width, height: visibleHeight, marginBottom: -(insets.bottom + spacing.md) }]}>
      <Svg width={width} height={CANVAS.height * scale} viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`} style={styles.hills}>
        <Path d='M0 60C50 28 110 30 170 54S300 72 390 35V180H0Z' fill='#CDEBC8' />
        <Path d='M0 102C70 74 150 76 220 92S340 114 390 103V180H0Z' fill='#A5DC94' />
        <Path d='M120 180C170 160 226 140 200 120C176 102 190 78 228 67H246C218 84 212 102 232 116C268 140 266 160 256 180Z' fill='#FFEFC9' />
      </Svg>
      {SPRITES.map(({ name, x, y, size }) => (
        <Sprite key={x} name={name} size={size * scale} style={[styles.sprite, { left: x * scale, top: y * scale }]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  landscape: { alignSelf: 'center', marginTop: 'auto', overflow: 'hidden' },
  hills: { flexShrink: 0 },
  sprite: { position: 'absolute' }
})
