import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { FieldError } from '../../components/FieldError'
import { useErrorMessage } from '../../hooks/useErrorMessage'

/** Loads the next page of the infinite `query`, if it has one. */
export const ShowMoreButton = ({ query }) => {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  if (!query.hasNextPage) return null

  return (
    <>
      {query.isFetchNextPageError && <FieldError message={getErrorMessage(query.error)} isCentered />}
      <Button variant='text' title={t('progress.showMore')} onPress={() => query.fetchNextPage()} isLoading={query.isFetchingNextPage} />
    </>
  )
}
