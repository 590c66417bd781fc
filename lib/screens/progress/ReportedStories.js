import { useTranslation } from 'react-i18next'
import { useStories, useUnreportStory } from '../../api'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { FieldError } from '../../components/FieldError'
import { SectionHeading } from '../../components/SectionHeading'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { useErrorMessage } from '../../hooks/useErrorMessage'
import { ShowMoreButton } from './ShowMoreButton'
import { StoryRow } from './StoryRow'

/** The stories that were flagged and are hidden from the reader. Renders nothing without any. */
export const ReportedStories = ({ profile }) => {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const storiesQuery = useStories(profile.id, 'reported')
  const unreportStory = useUnreportStory()
  if (!storiesQuery.data?.length) return null

  return (
    <>
      <SectionHeading title={t('progress.reportedTitle')} />
      <Text variant='footnote' color={colors.textSecondary}>{t('progress.reportedMessage', { name: profile.name })}</Text>
      {storiesQuery.data.map((story) => (
        <Card key={story.id} isPadded={false}>
          <StoryRow story={story} hasDivider />
          <Button
            variant='text'
            icon='rotate-left'
            title={t('progress.restore')}
            accessibilityLabel={t('progress.restoreLabel', { title: story.title ?? t('common.untitledStory') })}
            onPress={() => unreportStory.mutate(story.id)}
            isLoading={unreportStory.isPending && unreportStory.variables === story.id}
          />
        </Card>
      ))}
      <FieldError message={getErrorMessage(unreportStory.error)} />
      <ShowMoreButton query={storiesQuery} />
    </>
  )
}
