import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { CheckMark } from '../../components/CheckMark'
import { Sprite } from '../../components/Sprite'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { colors } from '../../constants/colors'
import { radii, shadow, spacing } from '../../constants/layout'
import { themes } from '../../constants/themes'

/** A story length. When selected, it takes the colors of the selected `theme`. */
export const LengthCard = ({ name, nodeCount, books, theme, isSelected, onPress }) => {
  const { t } = useTranslation()
  const { accent, container } = themes[theme]
  const label = t(`storySetup.${name}`)
  const pages = t('common.pageCount', { count: nodeCount })

  return (
    <Touchable
      role='radio'
      aria-checked={isSelected}
      aria-label={t('storySetup.lengthLabel', { name: label, pages })}
      onPress={onPress}
      style={[styles.card, isSelected && { borderColor: accent, backgroundColor: container }]}
    >
      <View style={styles.books}>
        {books.map(book => <Sprite key={book} name={book} size={34} style={styles.book} />)}
      </View>
      <Text variant='label' numberOfLines={1} adjustsFontSizeToFit align='center'>{label}</Text>
      <Text variant='caption' color={colors.textSecondary} align='center'>{pages}</Text>
      {isSelected && <CheckMark color={accent} style={styles.checkMark} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    paddingVertical: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.button,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    ...shadow
  },
  books: { flexDirection: 'row', justifyContent: 'center', marginBottom: spacing.xxs },
  book: { marginHorizontal: -6 },
  checkMark: { position: 'absolute', top: -10, right: -10 }
})
