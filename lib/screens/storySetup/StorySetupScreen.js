import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useProfile } from '../../api'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { ProfileButton } from '../../components/ProfileButton'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { SpokenHeading } from '../../components/SpokenHeading'
import { spacing } from '../../constants/layout'
import { themeIds } from '../../constants/themes'
import { useReplaceScreen } from '../../hooks/useReplaceScreen'
import { useTileWidth } from '../../hooks/useTileWidth'
import { LengthCard } from './LengthCard'
import { ThemeCard } from './ThemeCard'

const LENGTHS = [
  { name: 'short', nodeCount: 5, books: ['closed-book'] },
  { name: 'medium', nodeCount: 8, books: ['closed-book', 'green-book'] },
  { name: 'long', nodeCount: 12, books: ['closed-book', 'green-book', 'blue-book'] }
]

// The covers take the height that remains, so that the lengths show without scrolling where they can.
const HEIGHT_WITHOUT_COVERS = 486
const THEME_ROW_COUNT = 3
const MIN_COVER_HEIGHT = 54
const MAX_COVER_HEIGHT_RATIO = 0.7

export const StorySetupScreen = ({ navigation, route }) => {
  const { profileId } = route.params
  const { t } = useTranslation()
  const { data: profile } = useProfile(profileId)
  const replaceScreen = useReplaceScreen()
  const cardWidth = useTileWidth(2, spacing.sm)
  const insets = useSafeAreaInsets()
  const freeRowHeight = (useWindowDimensions().height - Math.max(insets.top + insets.bottom, spacing.xxl) - HEIGHT_WITHOUT_COVERS) / THEME_ROW_COUNT
  const coverHeight = Math.round(Math.max(MIN_COVER_HEIGHT, Math.min(freeRowHeight, cardWidth * MAX_COVER_HEIGHT_RATIO)))
  const [theme, setTheme] = useState(themeIds[0])
  const [lengthNodes, setLengthNodes] = useState(LENGTHS[0].nodeCount)

  return (
    <Screen
      contentStyle={styles.content}
      header={(
        <ScreenHeader
          isSpoken
          title={t('storySetup.title')}
          onBack={() => navigation.goBack()}
          right={<ProfileButton profile={profile} onPress={() => navigation.popTo('ProfilePicker')} />}
        />
      )}
      footer={(
        <ActionBar speakerText={t('storySetup.submit')}>
          <Button icon='wand-magic-sparkles' title={t('storySetup.submit')} onPress={() => replaceScreen('StoryLoader', { profileId, theme, lengthNodes })} />
        </ActionBar>
      )}
    >
      <View role='radiogroup' aria-label={t('storySetup.title')} style={styles.themes}>
        {themeIds.map(id => (
          <ThemeCard key={id} theme={id} width={cardWidth} coverHeight={coverHeight} isSelected={id === theme} onPress={() => setTheme(id)} />
        ))}
      </View>
      <SpokenHeading text={t('storySetup.lengthTitle')} spokenText={t('storySetup.lengthSpeech')} variant='heading' style={styles.lengthTitle} />
      <View role='radiogroup' aria-label={t('storySetup.lengthTitle')} style={styles.lengths}>
        {LENGTHS.map(length => (
          <LengthCard key={length.name} {...length} theme={theme} isSelected={length.nodeCount === lengthNodes} onPress={() => setLengthNodes(length.nodeCount)} />
        ))}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  themes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  lengthTitle: { marginTop: spacing.md, marginBottom: spacing.sm },
  lengths: { flexDirection: 'row', gap: spacing.sm }
})
