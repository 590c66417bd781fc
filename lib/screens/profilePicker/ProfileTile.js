import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Avatar } from '../../components/Avatar'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { colors } from '../../constants/colors'
import { radii, shadow, spacing } from '../../constants/layout'

const AVATAR_WIDTH_RATIO = 0.65
const MAX_TITLE_NAME_LENGTH = 9
// Beyond this, a word no longer fits a tile.
const MAX_FONT_SCALE = 1.35

export const ProfileTile = ({ profile, width, onPress }) => {
  const { t } = useTranslation()
  const stories = profile.storyCount > 0 ? t('common.storyCount', { count: profile.storyCount }) : t('profilePicker.noStories')

  return (
    <Touchable
      accessibilityLabel={t('profilePicker.profileLabel', { name: profile.name, stories })}
      onPress={onPress}
      style={[styles.tile, styles.profile, { width }]}
    >
      <Avatar avatar={profile.avatar} size={width * AVATAR_WIDTH_RATIO} />
      <View style={styles.labels}>
        <Text variant={profile.name.length > MAX_TITLE_NAME_LENGTH ? 'label' : 'title'} maxFontSizeMultiplier={MAX_FONT_SCALE} align='center'>
          {profile.name}
        </Text>
        <Text variant='caption' maxFontSizeMultiplier={MAX_FONT_SCALE} color={colors.textSecondary} align='center'>{stories}</Text>
      </View>
    </Touchable>
  )
}

export const AddProfileTile = ({ width, onPress }) => {
  const { t } = useTranslation()
  const size = width * AVATAR_WIDTH_RATIO

  return (
    <Touchable
      accessibilityLabel={t('profilePicker.addReader')}
      accessibilityHint={t('profilePicker.grownUpsOnly')}
      onPress={onPress}
      style={[styles.tile, styles.add, { width }]}
    >
      <View style={[styles.plus, { width: size * 0.8, height: size * 0.8, margin: size * 0.1 }]}>
        <Icon name='plus' size={size * 0.26} color={colors.primaryIcon} />
      </View>
      <View style={styles.labels}>
        <Text variant='heading' maxFontSizeMultiplier={MAX_FONT_SCALE} align='center'>{t('profilePicker.addReader')}</Text>
        <Text variant='caption' maxFontSizeMultiplier={MAX_FONT_SCALE} color={colors.textSecondary} align='center'>
          <Icon name='lock' size={11} color={colors.textSecondary} /> {t('profilePicker.grownUpsOnly')}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.xs, paddingVertical: 14, paddingHorizontal: 6, borderRadius: radii.card },
  profile: { backgroundColor: colors.surface, ...shadow },
  add: { paddingVertical: spacing.sm, borderWidth: 2, borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.background },
  plus: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, backgroundColor: colors.surface, ...shadow },
  labels: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center', gap: 2 }
})
