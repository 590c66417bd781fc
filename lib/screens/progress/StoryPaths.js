import { useTranslation } from 'react-i18next'
import { useStories } from '../../api'
import { Card } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { QueryBoundary } from '../../components/QueryBoundary'
import { SectionHeading } from '../../components/SectionHeading'
import { tints } from '../../constants/colors'
import { ShowMoreButton } from './ShowMoreButton'
import { StoryRow } from './StoryRow'

export const StoryPaths = ({ profile }) => {
  const { t } = useTranslation()
  const storiesQuery = useStories(profile.id)
  const stories = storiesQuery.data?.filter(({ nodeCount }) => nodeCount > 0)

  return (
    <>
      <SectionHeading title={t('progress.storyPaths')} />
      <QueryBoundary query={storiesQuery}>
        {() => (
          <Card isPadded={false}>
            {stories.map((story, index) => <StoryRow key={story.id} story={story} hasDivider={index < stories.length - 1} />)}
            {stories.length === 0 && (
              <ListRow sprite='world-map' tint={tints.teal} title={t('progress.noStoriesTitle')} subtitle={t('progress.noStoriesMessage', { name: profile.name })} />
            )}
          </Card>
        )}
      </QueryBoundary>
      <ShowMoreButton query={storiesQuery} />
    </>
  )
}
