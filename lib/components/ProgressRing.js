import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'
import { colors } from '../constants/colors'
import { radii, shadow } from '../constants/layout'
import { durations } from '../constants/motion'
import { fontFamilies } from '../constants/typography'
import { Icon } from './Icon'
import { Text } from './Text'

const STROKE_WIDTH = 4
const RAISED_INSET = 3

const AnimatedCircle = Animated.createAnimatedComponent(Circle)

/** A decorative ring filled to `value` of `total`, or a green check mark if `isComplete`. `isRaised` puts it on a white disc. */
export const ProgressRing = ({ value, total, color = colors.dark, size = 44, isComplete = false, isRaised = false, style }) => {
  const fraction = isComplete ? 1 : Math.min(value / total, 1)
  const label = `${value}/${total}`
  const center = size / 2
  const radius = center - STROKE_WIDTH / 2 - (isRaised ? RAISED_INSET : 0)
  const circumference = 2 * Math.PI * radius
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' }

  const filledFraction = useSharedValue(0)
  useEffect(() => {
    filledFraction.set(withTiming(fraction, { duration: durations.ring }))
  }, [filledFraction, fraction])
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - filledFraction.get()) }))

  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }, isRaised && styles.raised, style]}>
      <Svg width={size} height={size} style={styles.arc}>
        <Circle {...circleProps} stroke={colors.divider} />
        {fraction > 0 && (
          <AnimatedCircle
            {...circleProps}
            animatedProps={arcProps}
            stroke={isComplete ? colors.success : color}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap='round'
          />
        )}
      </Svg>
      {isComplete
        ? <Icon name='check' size={size * 0.36} color={colors.success} />
        : <Text allowFontScaling={false} style={[styles.label, { fontSize: Math.min(15, radius * 2.7 / Math.max(label.length, 3.4)) }]}>{label}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  raised: { backgroundColor: colors.surface, ...shadow },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  label: { fontFamily: fontFamilies.semiBold }
})
