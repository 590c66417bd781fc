import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { StatusBanner } from '../../components/StatusBanner'
import { layout, spacing } from '../../constants/layout'
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard'
import { useStartReadAgain } from '../../hooks/useStartReadAgain'

/** The footer of Story End. Back to Library lies where the quiz's last button was, so it is guarded against a double tap. */
export const StoryEndActions = ({ story, speakerColor }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { width, fontScale } = useWindowDimensions()
  const isGuarded = useDoubleTapGuard()
  const { startReadAgain, isPending, errorMessage } = useStartReadAgain(story)
  const { id: storyId, profileId } = story
  const hasIcons = width / fontScale >= layout.compactWidth

  const secondaryActions = (
    <>
      {errorMessage && <StatusBanner isSpoken title={errorMessage} />}
      <View style={styles.row}>
        <Button
          variant='secondary'
          size='medium'
          icon={hasIcons ? 'rotate-right' : undefined}
          title={t('storyEnd.readAgain')}
          isLoading={isPending}
          style={styles.button}
          onPress={startReadAgain}
        />
        <Button
          variant='secondary'
          size='medium'
          icon={hasIcons ? 'route' : undefined}
          title={t('storyEnd.showPath')}
          style={styles.button}
          onPress={() => navigation.navigate('StoryPath', { profileId, storyId })}
        />
      </View>
    </>
  )

  return (
    <ActionBar accessory={secondaryActions} speakerText={t('common.backToLibrary')} speakerColor={speakerColor}>
      <Button icon='book-open' title={t('common.backToLibrary')} isInert={isGuarded} onPress={() => navigation.popTo('Library', { profileId })} />
    </ActionBar>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 }
})
