import { useTranslation } from 'react-i18next'
import { useDeleteWord } from '../../api'
import { ConfirmationSheet } from '../../components/ConfirmationSheet'
import { tints } from '../../constants/colors'
import { useErrorMessage } from '../../hooks/useErrorMessage'

export const DeleteWordSheet = ({ profileId, word, isVisible, onClose }) => {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const deleteWord = useDeleteWord(profileId)

  const close = () => {
    deleteWord.reset()
    onClose()
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={close}
      sprite='input-latin-letters'
      tint={tints.purple}
      title={t('wordList.deleteTitle', { word: word.word })}
      message={t('wordList.deleteMessage')}
      confirmLabel={t('wordList.deleteConfirm')}
      onConfirm={() => deleteWord.mutate(word.id, { onSuccess: onClose })}
      isDestructive
      isLoading={deleteWord.isPending}
      error={getErrorMessage(deleteWord.error)}
    />
  )
}
