import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, FlatList, RefreshControl, StyleSheet, View } from 'react-native'
import { isOfflineError } from '../../api'
import { Button } from '../../components/Button'
import { ContentScrollView } from '../../components/ContentScrollView'
import { SpokenHeading } from '../../components/SpokenHeading'
import { StatusBanner } from '../../components/StatusBanner'
import { colors } from '../../constants/colors'
import { contentColumn, layout, spacing } from '../../constants/layout'
import { useIsOnline } from '../../hooks/useIsOnline'
import { ContinueCard } from './ContinueCard'
import { StoryTile } from './StoryTile'
import { COVER_GAP, useCoverLayout } from './useCoverLayout'

const renderScrollView = props => <ContentScrollView hasFooter {...props} />

/** The Continue card for the story read last, above a virtualized grid of the others. `query.data` is in library order. */
export const StoryList = ({ query, avatar, onOpen }) => {
  const { t } = useTranslation()
  const { columnCount, width, height } = useCoverLayout()
  const isOffline = !useIsOnline() || isOfflineError(query.error)
  const [isRefreshing, setIsRefreshing] = useState(false)
  const currentStory = query.data.find(story => story.status !== 'completed' && story.nodeCount > 0)
  const otherStories = query.data.filter(story => story !== currentStory)

  const refreshStories = async () => {
    setIsRefreshing(true)
    await query.refetch()
    setIsRefreshing(false)
  }

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) query.fetchNextPage()
  }

  return (
    <FlatList
      // FlatList cannot change `numColumns` while mounted.
      key={columnCount}
      testID='story-list'
      data={otherStories}
      numColumns={columnCount}
      renderItem={({ item }) => <StoryTile story={item} width={width} height={height} onOpen={onOpen} />}
      initialNumToRender={3}
      windowSize={5}
      renderScrollComponent={renderScrollView}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshStories} tintColor={colors.primaryIcon} colors={[colors.primaryIcon]} />}
      onEndReached={loadNextPage}
      contentContainerStyle={styles.content}
      columnWrapperStyle={styles.row}
      ListHeaderComponent={(
        <View style={styles.header}>
          {isOffline && <StatusBanner isSpoken title={t('library.offlineTitle')} message={t('library.offlineMessage')} />}
          {currentStory && <ContinueCard story={currentStory} avatar={avatar} onPress={() => onOpen(currentStory)} />}
          {otherStories.length > 0 && <SpokenHeading text={t('library.myStories')} variant='heading' />}
        </View>
      )}
      ListFooterComponent={<NextPageStatus query={query} />}
    />
  )
}

const NextPageStatus = ({ query }) => {
  const { t } = useTranslation()

  if (query.isFetchingNextPage) return <ActivityIndicator aria-label={t('common.loading')} color={colors.primaryIcon} style={styles.spinner} />
  if (query.isFetchNextPageError) return <Button variant='text' icon='rotate-right' title={t('library.loadMore')} onPress={() => query.fetchNextPage()} />
  return null
}

const styles = StyleSheet.create({
  content: { ...contentColumn, paddingHorizontal: layout.screenPadding, paddingTop: spacing.xxs, paddingBottom: spacing.md },
  header: { gap: spacing.md },
  row: { gap: COVER_GAP, paddingTop: spacing.sm },
  spinner: { padding: spacing.md }
})
