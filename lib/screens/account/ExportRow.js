import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCreateExport, useExports } from '../../api'
import { Button } from '../../components/Button'
import { ConfirmationSheet } from '../../components/ConfirmationSheet'
import { ListRow } from '../../components/ListRow'
import { useErrorMessage } from '../../hooks/useErrorMessage'
import { useServices } from '../../services/ServicesContext'

const STATUS_SPRITES = { none: 'package', pending: 'hourglass-not-done', ready: 'package', failed: 'construction' }

/** Requests the family's data and hands the link of the finished archive to the system share sheet. */
export const ExportRow = () => {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const { share } = useServices()
  const exportsQuery = useExports()
  const createExport = useCreateExport()
  const shareExport = useMutation({ mutationFn: ({ url }) => share({ url, title: t('dataExport.shareTitle') }) })
  const [isOpen, setIsOpen] = useState(false)
  const latestExport = exportsQuery.data?.[0]
  const status = createExport.isPending ? 'pending' : latestExport?.status ?? 'none'
  const isReady = status === 'ready'
  const expiry = isReady ? { date: new Date(latestExport.expiresAt) } : {}

  const open = () => {
    // A link loaded earlier may have expired since.
    exportsQuery.refetch()
    createExport.reset()
    shareExport.reset()
    setIsOpen(true)
  }

  return (
    <>
      <ListRow icon='download' title={t('dataExport.row')} subtitle={t(`dataExport.${status}.hint`)} onPress={open} hasDivider />
      <ConfirmationSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        sprite={STATUS_SPRITES[status]}
        title={t(`dataExport.${status}.title`)}
        message={t(`dataExport.${status}.message`, expiry)}
        confirmLabel={t(`dataExport.${status}.action`)}
        onConfirm={() => isReady ? shareExport.mutate(latestExport) : createExport.mutate()}
        cancelLabel={t('common.close')}
        isLoading={status === 'pending' || shareExport.isPending}
        error={getErrorMessage(createExport.error ?? shareExport.error)}
      >
        {isReady && <Button variant='text' title={t('dataExport.renew')} onPress={() => createExport.mutate()} />}
      </ConfirmationSheet>
    </>
  )
}
