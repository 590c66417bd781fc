import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStories } from '../../api'
import { Card } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { QueryBoundary } from '../../components/QueryBoundary'
import { SectionHeading } from '../../components/SectionHeading'
import { tints } from '../../constants/colors'
import { ShowMoreButton } from './ShowMoreButton'
import { StoryRow } from './StoryRow'

const ROW_COUNT_STEP = 10

/** The profile's stories, ten more at a time, since the rows are not virtualized and the cache can hold hundreds. */
export const StoryPaths = ({ profile }) => {
  const { t } = useTranslation()
  const storiesQuery = useStories(profile.id)
  const [maxRowCount, setMaxRowCount] = useState(ROW_COUNT_STEP)
  const loadedStories = storiesQuery.data?.filter(({ nodeCount }) => nodeCount > 0) ?? []
  const stories = loadedStories.slice(0, maxRowCount)

  const showMore = () => {
    const nextRowCount = stories.length + ROW_COUNT_STEP
    setMaxRowCount(nextRowCount)
    if (loadedStories.length < nextRowCount && storiesQuery.hasNextPage) storiesQuery.fetchNextPage()
  }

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
      <ShowMoreButton query={storiesQuery} hasMore={loadedStories.length > stories.length || storiesQuery.hasNextPage} onPress={showMore} />
    </>
  )
}
