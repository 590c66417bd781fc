import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '../../components/Button'
import { Confirmation } from '../../components/Confirmation'
import { IconTile } from '../../components/IconTile'
import { Text } from '../../components/Text'
import { tints } from '../../constants/colors'
import { layout, spacing } from '../../constants/layout'

const NOTICE_ITEMS = [
  { key: 'ai', sprite: 'robot', tint: tints.purple },
  { key: 'sent', sprite: 'envelope', tint: tints.blue },
  { key: 'kept', sprite: 'locked', tint: tints.orange }
]

/** The notice before the account's first profile, whose creation records the consent. */
export const ConsentNotice = ({ onAgree, onCancel, isLoading }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isShort = useWindowDimensions().height < layout.compactHeight

  return (
    <Confirmation
      sprite={isShort ? undefined : 'shield'}
      tint={tints.blue}
      title={t('consent.title')}
      message={t('consent.message')}
      confirmLabel={t('consent.agree')}
      onConfirm={onAgree}
      onCancel={onCancel}
      isLoading={isLoading}
    >
      <View style={styles.items}>
        {NOTICE_ITEMS.map(({ key, sprite, tint }) => (
          <View key={key} style={styles.item}>
            <IconTile sprite={sprite} tint={tint} size={40} />
            <Text variant='footnote' style={styles.text}>{t(`consent.${key}`)}</Text>
          </View>
        ))}
      </View>
      <Button variant='text' title={t('consent.readNotice')} onPress={() => navigation.navigate('Legal', { document: 'privacy' })} />
    </Confirmation>
  )
}

const styles = StyleSheet.create({
  items: { gap: spacing.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 }
})
