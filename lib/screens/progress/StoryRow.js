import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ListRow } from '../../components/ListRow'
import { StoryCover } from '../../components/StoryCover'

const describeStory = (story, t) => {
  if (story.reportedAt) return t('progress.storyReported', { date: new Date(story.reportedAt) })
  if (!story.completedAt) return t('progress.storyUnfinished', { page: story.currentNodeIndex + 1, total: story.lengthNodes })
  const date = new Date(story.completedAt)
  return story.quizScore === null ? t('formats.shortDate', { date }) : t('progress.storyWithQuiz', { date, score: story.quizScore })
}

/** Opens the read-only path of `story`. */
export const StoryRow = ({ story, hasDivider }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <ListRow
      left={<StoryCover theme={story.theme} spriteId={story.coverSpriteId} width={46} height={46} radius={12} />}
      title={story.title ?? t('common.untitledStory')}
      subtitle={describeStory(story, t)}
      onPress={() => navigation.navigate('StoryPath', { profileId: story.profileId, storyId: story.id, isReadOnly: true })}
      hasDivider={hasDivider}
    />
  )
}
