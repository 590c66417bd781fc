import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconTile } from '../../components/IconTile'
import { Text } from '../../components/Text'
import { tints } from '../../constants/colors'
import { spacing } from '../../constants/layout'

const BENEFITS = [
  { id: 'hero', sprite: 'open-book', tint: tints.purple },
  { id: 'level', sprite: 'seedling', tint: tints.green },
  { id: 'words', sprite: 'input-latin-letters', tint: tints.blue },
  { id: 'accessibility', sprite: 'headphone', tint: tints.pink }
]

export function BenefitList () {
  const { t } = useTranslation()
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ id, sprite, tint }) => (
        <View key={id} style={styles.row}>
          <IconTile sprite={sprite} tint={tint} size={40} />
          <Text variant='label' style={styles.text}>{t(`paywall.benefits.${id}`)}</Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs, marginBottom: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 }
})
