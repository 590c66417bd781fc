import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge } from '../../components/Badge'
import { ProgressRing } from '../../components/ProgressRing'
import { StoryCover } from '../../components/StoryCover'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { colors } from '../../constants/colors'
import { spacing } from '../../constants/layout'
import { themes } from '../../constants/themes'

const LABEL_KEYS = {
  generating: 'library.unstartedLabel',
  in_progress: 'library.inProgressLabel',
  completed: 'library.completedLabel',
  failed: 'library.failedLabel'
}

/** A story's cover and title, with its progress or a Try again badge. */
export const StoryTile = memo(function StoryTile ({ story, width, height, onOpen }) {
  const { t } = useTranslation()
  const title = story.title ?? t('common.untitledStory')
  const position = { current: story.currentNodeIndex + 1, total: story.lengthNodes }
  const isCompleted = story.status === 'completed'

  return (
    <Touchable accessibilityLabel={t(LABEL_KEYS[story.status], { title, ...position })} onPress={() => onOpen(story)} style={[styles.tile, { width }]}>
      <View>
        <StoryCover hasSpine theme={story.theme} spriteId={story.coverSpriteId} width={width} height={height} />
        {story.status === 'failed' && (
          <Badge icon='rotate-right' label={t('common.tryAgain')} color={colors.textPrimary} backgroundColor={colors.primary} style={styles.badge} />
        )}
        {story.nodeCount > 0 && (
          <ProgressRing
            isRaised
            isComplete={isCompleted}
            value={position.current}
            total={position.total}
            color={themes[story.theme].accent}
            size={isCompleted ? 38 : 46}
            style={styles.ring}
          />
        )}
      </View>
      <Text variant='caption' numberOfLines={3}>{title}</Text>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  tile: { gap: 6 },
  ring: { position: 'absolute', top: -6, right: -6 },
  badge: { position: 'absolute', left: 4, right: 4, bottom: 6, justifyContent: 'center', gap: spacing.xxs, paddingHorizontal: 6 }
})
