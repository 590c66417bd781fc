import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { colors, tints } from '../../constants/colors'
import { durations } from '../../constants/motion'

const PIECE_COUNT = 36
// The figures fill a short scene; in a taller one the sky grows by this share of the extra height.
const FIGURES_HEIGHT = 130
const SKY_RATIO = 0.7
const PIECE_COLORS = [colors.highlight, colors.primary, colors.textInverse, tints.pink, tints.green, tints.blue]

// Multiples of irrational numbers spread evenly over 0..1 without forming a visible grid.
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => ({
  x: (index * Math.SQRT2) % 1,
  y: 0.15 + 0.85 * ((index * Math.E) % 1),
  rotation: 180 + 540 * ((index * Math.PI) % 1),
  color: PIECE_COLORS[index % PIECE_COLORS.length]
}))

/** Falls once and rests in the sky, above the figures. With reduced motion it starts at rest. */
export const Confetti = ({ sceneHeight }) => {
  const height = (sceneHeight - FIGURES_HEIGHT) * SKY_RATIO
  const progress = useSharedValue(0)
  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.confetti, easing: Easing.out(Easing.cubic) }))
  }, [progress])

  return (
    <View aria-hidden style={styles.layer}>
      {PIECES.map((piece, index) => <Piece key={index} piece={piece} height={height} progress={progress} />)}
    </View>
  )
}

const Piece = ({ piece: { x, y, rotation, color }, height, progress }) => {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * y * height }, { rotate: `${progress.get() * rotation}deg` }]
  }))
  return <Animated.View style={[styles.piece, { left: `${x * 100}%`, backgroundColor: color }, animatedStyle]} />
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  piece: { position: 'absolute', top: -12, width: 5, height: 11, borderRadius: 2 }
})
