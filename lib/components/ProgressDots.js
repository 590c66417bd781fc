import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { colors } from '../constants/colors'
import { layout, radii, shadow, spacing } from '../constants/layout'
import { Text } from './Text'

const MAX_LARGE_DOT_COUNT = 5

/** Position in a story or quiz. `index` is zero-based. The dots shrink to fit a narrow header. */
export const ProgressDots = ({ count, index, color = colors.dark }) => {
  const { t } = useTranslation()
  const { width } = useWindowDimensions()
  const position = t('common.position', { current: index + 1, total: count })
  const isCompact = width < layout.compactWidth
  const [size, gap] = count > MAX_LARGE_DOT_COUNT || isCompact ? [8, 4] : [12, 8]
  const isLabelVisible = !isCompact || count <= MAX_LARGE_DOT_COUNT

  return (
    <View
      accessible
      role='progressbar'
      aria-label={position}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={index + 1}
      style={styles.pill}
    >
      <View style={[styles.dots, { gap }]}>
        {Array.from({ length: count }, (_, dotIndex) => (
          <View
            key={dotIndex}
            style={[
              styles.dot,
              { width: dotIndex === index ? size * 2.3 : size, height: size },
              dotIndex <= index ? { backgroundColor: color } : styles.upcomingDot
            ]}
          />
        ))}
      </View>
      {isLabelVisible && <Text variant='caption' maxFontSizeMultiplier={1.2}>{position}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadow
  },
  dots: { flexShrink: 1, flexDirection: 'row' },
  dot: { flexShrink: 1, borderRadius: radii.pill },
  upcomingDot: { borderWidth: 1.5, borderColor: colors.outline }
})
