import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, View } from 'react-native'
import { spacing } from '../constants/layout'
import { Text } from './Text'

const sizes = {
  small: { iconSize: 40, variant: 'heading' },
  large: { iconSize: 52, variant: 'display' }
}

/** The app's icon and name. */
export const Logo = ({ size = 'small', isNameVisible = true, style }) => {
  const { t } = useTranslation()
  const { iconSize, variant } = sizes[size]

  return (
    <View style={[styles.row, style]}>
      <Image aria-hidden source={require('../../assets/icons/logo.png')} style={{ width: iconSize, height: iconSize, borderRadius: iconSize * 0.24 }} />
      {isNameVisible && <Text variant={variant} maxFontSizeMultiplier={1.2}>{t('common.appName')}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs }
})
