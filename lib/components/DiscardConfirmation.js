import { useTranslation } from 'react-i18next'
import { Confirmation } from './Confirmation'

/** Asks whether to discard unsaved input. */
export const DiscardConfirmation = ({ onDiscard, onKeep }) => {
  const { t } = useTranslation()

  return (
    <Confirmation
      sprite='pencil'
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keep')}
      onConfirm={onDiscard}
      onCancel={onKeep}
      isDestructive
    />
  )
}
