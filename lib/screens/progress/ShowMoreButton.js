import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { FieldError } from '../../components/FieldError'
import { useErrorMessage } from '../../hooks/useErrorMessage'

/** Loads the next page of the infinite `query`, if it has one. A list that hides loaded items passes its own `hasMore` and `onPress`. */
export const ShowMoreButton = ({ query, hasMore = query.hasNextPage, onPress = () => query.fetchNextPage() }) => {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  if (!hasMore) return null

  return (
    <>
      {query.isFetchNextPageError && <FieldError message={getErrorMessage(query.error)} isCentered />}
      <Button variant='text' title={t('progress.showMore')} onPress={onPress} isLoading={query.isFetchingNextPage} />
    </>
  )
}
