import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { colors } from '../../constants/colors'
import { layout, radii, shadow, spacing } from '../../constants/layout'

/** Replaces the dots in the header while the reader is idle, so it neither covers nor moves the text. */
export const StillReadingButton = ({ onPress }) => {
  const { t } = useTranslation()
  return (
    <Touchable aria-label={t('reader.stillReading')} style={styles.button} onPress={onPress}>
      <Icon name='hand' color={colors.textPrimary} />
      <Text variant='label' numberOfLines={1} adjustsFontSizeToFit style={styles.label}>{t('reader.stillReading')}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    ...shadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.highlight
  },
  label: { flexShrink: 1 }
})
