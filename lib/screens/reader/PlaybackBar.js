import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { IconButton } from '../../components/IconButton'
import { StatusBanner } from '../../components/StatusBanner'
import { spacing } from '../../constants/layout'

const PLAY_ACTIONS = {
  stopped: { icon: 'play', titleKey: 'reader.play' },
  playing: { icon: 'pause', titleKey: 'reader.pause' },
  paused: { icon: 'play', titleKey: 'reader.resume' }
}

/** Previous, one primary action and at most one more. An undefined callback removes its action. */
export const PlaybackBar = ({
  playback, requestStatus, isEnding, isEndVisible, onPrevious, onNextPassage, onNextNode, onScrollToEnd, onRetry
}) => {
  const { t } = useTranslation()
  const isOffline = requestStatus === 'offline' && !onNextPassage
  const canScroll = !isEndVisible || !playback.hasVoice

  // In order of priority.
  const [primary, secondary] = [
    isOffline && { icon: 'rotate-right', titleKey: 'common.tryAgain', handlePress: onRetry },
    onNextPassage && { icon: 'arrow-right', titleKey: 'reader.nextPassage', handlePress: onNextPassage },
    playback.hasVoice && { ...PLAY_ACTIONS[playback.status], handlePress: playback.togglePlayback },
    !onNextPassage && onNextNode && { icon: 'chevron-right', titleKey: 'reader.nextPage', handlePress: onNextNode },
    !onNextPassage && !onNextNode && !isOffline && canScroll &&
      { icon: 'arrow-down', titleKey: isEnding ? 'reader.scrollToEnd' : 'reader.scrollToChoices', handlePress: onScrollToEnd }
  ].filter(Boolean)

  return (
    <ActionBar accessory={isOffline && <StatusBanner isSpoken title={t('errors.offline')} message={t('reader.positionSaved')} />}>
      <View style={styles.row}>
        {onPrevious && (
          <IconButton icon='chevron-left' label={t('reader.previous')} disabled={requestStatus === 'pending'} onPress={onPrevious} />
        )}
        <Button icon={primary.icon} title={t(primary.titleKey)} style={styles.primary} onPress={primary.handlePress} />
        {secondary && <IconButton icon={secondary.icon} label={t(secondary.titleKey)} onPress={secondary.handlePress} />}
      </View>
    </ActionBar>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  primary: { flex: 1 }
})
