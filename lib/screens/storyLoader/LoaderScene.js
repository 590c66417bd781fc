import { useEffect } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'
import Svg, { Circle, Path } from 'react-native-svg'
import { ScaledView } from '../../components/ScaledView'
import { Scene } from '../../components/Scene'
import { Sprite } from '../../components/Sprite'
import { colors } from '../../constants/colors'
import { durations } from '../../constants/motion'
import { themes } from '../../constants/themes'

const CANVAS = { width: 390, height: 590 }
const FLOAT_DISTANCE = 6
const TRAIL_PATH = 'M214 518C290 505 326 450 302 415C280 384 220 380 180 348C140 315 160 272 205 250'
const LIGHT_TRAIL_THEMES = ['space', 'ocean', 'mystery']
const FLOATING_SPRITES = { space: 'rocket', ocean: 'octopus', jungle: 'parrot', castle: 'dragon', city: 'helicopter', mystery: 'owl' }

// [x, y, radius] in the sky above the theme's background.
const SPECKS = [
  [126, 118, 1.2], [190, 108, 1], [250, 126, 1.4], [352, 150, 1.2], [28, 140, 1.4], [150, 170, 2], [182, 206, 1.2],
  [366, 208, 2.2], [336, 246, 1.2], [116, 250, 1.8], [22, 262, 1.2], [286, 272, 1.6], [74, 292, 1.2]
]

/** The hero at the start of a dotted trail that leads to a floating sprite. */
export const LoaderScene = ({ theme, avatar, height }) => {
  const { width } = useWindowDimensions()
  const { accent, staticSprites } = themes[theme]
  const offset = useSharedValue(-FLOAT_DISTANCE)
  const floatStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

  useEffect(() => {
    offset.set(withRepeat(withTiming(FLOAT_DISTANCE, { duration: durations.float / 2, easing: Easing.inOut(Easing.sin) }), -1, true))
  }, [offset])

  return (
    <Scene hasStaticSprites={false} theme={theme} avatar={avatar} height={height}>
      <ScaledView {...CANVAS} scale={Math.min(width / CANVAS.width, height / CANVAS.height)} style={styles.canvas}>
        <Svg {...CANVAS}>
          {SPECKS.map(([x, y, radius]) => <Circle key={x} cx={x} cy={y} r={radius} fill={colors.surface} opacity={0.8} />)}
          <Path d={TRAIL_PATH} fill='none' stroke={LIGHT_TRAIL_THEMES.includes(theme) ? colors.highlight : accent} strokeWidth={5} strokeLinecap='round' strokeDasharray={[0.1, 13]} />
        </Svg>
        <Sprite name={staticSprites[0].name} size={76} style={styles.staticSprite} />
        <Animated.View style={[styles.floatingSprite, floatStyle]}>
          <Sprite name={FLOATING_SPRITES[theme]} size={124} />
        </Animated.View>
      </ScaledView>
    </Scene>
  )
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', bottom: 0 },
  staticSprite: { position: 'absolute', left: 28, top: 168 },
  floatingSprite: { position: 'absolute', left: 204, top: 130 }
})
