import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge } from '../../components/Badge'
import { SceneScreen } from '../../components/SceneScreen'
import { SpokenHeading } from '../../components/SpokenHeading'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { spacing } from '../../constants/layout'
import { themes } from '../../constants/themes'
import { LoaderScene } from './LoaderScene'
import { LoadingBar } from './LoadingBar'

export const LoadingView = ({ header, profile, theme, lengthNodes }) => {
  const { t } = useTranslation()
  const { accent, container, icon, statusBarStyle } = themes[theme]
  const badgeColors = { color: accent, backgroundColor: container }

  return (
    <SceneScreen
      header={header}
      statusBarStyle={statusBarStyle}
      sceneHeight={562}
      scene={({ height }) => <LoaderScene theme={theme} avatar={profile?.avatar} height={height} />}
      contentStyle={styles.content}
    >
      <SpokenHeading isCentered text={t('storyLoader.title')} speakerColor={accent} />
      <LoadingBar label={t('storyLoader.title')} />
      {profile && (
        <Text variant='story' color={colors.textSecondary} align='center'>{t(`storyLoader.messages.${theme}`, { name: profile.heroName })}</Text>
      )}
      <View style={styles.badges}>
        <Badge icon={icon} label={t(`themes.${theme}`)} {...badgeColors} />
        <Badge icon='book-open' label={t('common.pageCount', { count: lengthNodes })} {...badgeColors} />
      </View>
    </SceneScreen>
  )
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.sm, paddingBottom: spacing.xl },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs }
})
