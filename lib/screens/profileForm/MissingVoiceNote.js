import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Sprite } from '../../components/Sprite'
import { Text } from '../../components/Text'
import { tints } from '../../constants/colors'
import { radii, spacing } from '../../constants/layout'

/** Explains why stories in `language` have no play button on this device. */
export const MissingVoiceNote = ({ language }) => {
  const { t } = useTranslation()

  return (
    <View accessible style={styles.note}>
      <View style={styles.titleRow}>
        <Sprite name='headphone' size={32} />
        <Text variant='label' style={styles.title}>{t('profileForm.noVoiceTitle', { language: t(`languages.${language}`) })}</Text>
      </View>
      <Text variant='footnote'>{t('profileForm.noVoiceMessage')}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs, padding: spacing.sm, borderRadius: radii.input, backgroundColor: tints.blue },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 }
})
