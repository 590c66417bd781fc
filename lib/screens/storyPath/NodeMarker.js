import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { colors } from '../../constants/colors'
import { radii, shadow } from '../../constants/layout'

export const MARKER_SIZE = 56

export const NodeMarker = ({ node, accent, isFinal, onPress }) => {
  const { t } = useTranslation()
  return (
    <Touchable
      aria-label={t('storyPath.page', { number: node.index + 1 })}
      style={[styles.marker, isFinal ? styles.final : { borderColor: accent }]}
      onPress={onPress}
    >
      <Text variant='title' maxFontSizeMultiplier={1.3}>{node.index + 1}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  marker: {
    ...shadow,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.surface
  },
  final: { backgroundColor: colors.primary, borderColor: colors.surface }
})
