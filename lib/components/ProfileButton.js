import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { colors } from '../constants/colors'
import { layout, radii, shadow } from '../constants/layout'
import { Avatar } from './Avatar'
import { Touchable } from './Touchable'

/** The current profile's avatar in a screen header. Without `onPress` it is decorative. */
export const ProfileButton = ({ profile, onPress }) => {
  const { t } = useTranslation()
  if (!profile) return null

  const avatar = <Avatar avatar={profile.avatar} size={42} />
  if (!onPress) return <View style={styles.frame}>{avatar}</View>

  return (
    <Touchable accessibilityLabel={t('common.switchReader')} onPress={onPress} style={styles.frame}>
      {avatar}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  frame: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadow
  }
})
