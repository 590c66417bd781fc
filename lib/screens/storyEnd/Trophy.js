import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { ZoomIn } from 'react-native-reanimated'
import { StandingSprite } from '../../components/StandingSprite'
import { colors } from '../../constants/colors'
import { radii } from '../../constants/layout'

const SIZE_RATIO = 0.4
const MAX_WIDTH_RATIO = 0.37
const MAX_SIZE = 230
const MIN_GROUND_HEIGHT = 32
const GROUND_RATIO = 0.27
const SPRING_IN = ZoomIn.springify().damping(12).stiffness(140).mass(1)

/** The trophy beside the hero, in a scene of `sceneHeight`. */
export const Trophy = ({ sceneHeight }) => {
  const size = Math.min(sceneHeight * SIZE_RATIO, useWindowDimensions().width * MAX_WIDTH_RATIO, MAX_SIZE)
  return (
    <Animated.View entering={SPRING_IN} style={[styles.trophy, { bottom: Math.max(MIN_GROUND_HEIGHT, size * GROUND_RATIO) }]}>
      <View style={styles.glow} />
      <StandingSprite name='trophy' size={size} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  trophy: { position: 'absolute', left: '52%' },
  glow: { position: 'absolute', inset: '-10%', borderRadius: radii.pill, backgroundColor: colors.highlight, opacity: 0.2 }
})
