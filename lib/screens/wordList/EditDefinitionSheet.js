import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useReportUnsavedChanges } from '../../adultGate/AdultGateContext'
import { useUpdateWord } from '../../api'
import { BottomSheet } from '../../components/BottomSheet'
import { Button } from '../../components/Button'
import { DiscardConfirmation } from '../../components/DiscardConfirmation'
import { Text } from '../../components/Text'
import { TextField } from '../../components/TextField'
import { spacing } from '../../constants/layout'
import { useErrorMessage } from '../../hooks/useErrorMessage'

const MAX_DEFINITION_LENGTH = 300

/** Edits the definition of `word`, and asks before discarding an edit. An empty definition is generated anew. */
export const EditDefinitionSheet = ({ profileId, word, isVisible, onClose }) => {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const updateWord = useUpdateWord(profileId)
  const [draft, setDraft] = useState(null)
  const [error, setError] = useState(null)
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const savedDefinition = word.definition ?? ''
  const definition = draft ?? savedDefinition
  const hasChanges = definition !== savedDefinition
  useReportUnsavedChanges(hasChanges)

  const changeDraft = (text) => {
    setDraft(text)
    setError(null)
  }

  const close = () => {
    changeDraft(null)
    setIsConfirmingDiscard(false)
    onClose()
  }

  const requestClose = () => hasChanges ? setIsConfirmingDiscard(!isConfirmingDiscard) : close()

  const save = () => {
    const text = definition.normalize('NFC').replace(/\s+/g, ' ').trim()
    if ([...text].length > MAX_DEFINITION_LENGTH) return setError(t('common.tooLong', { max: MAX_DEFINITION_LENGTH }))
    updateWord.mutate({ wordId: word.id, definition: text }, {
      onSuccess: close,
      onError: (requestError) => setError(getErrorMessage(requestError))
    })
  }

  const form = (
    <View style={styles.form}>
      <Text variant='title' role='heading'>{word.word}</Text>
      <TextField
        label={t('wordList.definitionLabel')}
        placeholder={t('wordList.definitionPlaceholder')}
        value={definition}
        onChangeText={changeDraft}
        error={error}
        isCompact
        multiline
        numberOfLines={5}
        submitBehavior='blurAndSubmit'
        returnKeyType='done'
      />
      <View style={styles.actions}>
        <Button title={t('wordList.saveDefinition')} onPress={save} isLoading={updateWord.isPending} />
        <Button variant='text' title={t('common.cancel')} onPress={requestClose} />
      </View>
    </View>
  )

  return (
    <BottomSheet isVisible={isVisible} onClose={requestClose}>
      {isConfirmingDiscard ? <DiscardConfirmation onDiscard={close} onKeep={() => setIsConfirmingDiscard(false)} /> : form}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  form: { gap: spacing.xs },
  actions: { gap: spacing.xxs, marginTop: spacing.xs }
})
