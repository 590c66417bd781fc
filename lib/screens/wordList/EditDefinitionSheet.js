import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useUpdateWord } from '../../api'
import { BottomSheet } from '../../components/BottomSheet'
import { Button } from '../../components/Button'
import { Text } from '../../components/Text'
import { TextField } from '../../components/TextField'
import { spacing } from '../../constants/layout'
import { useErrorMessage } from '../../hooks/useErrorMessage'

const MAX_DEFINITION_LENGTH = 300

/** Edits the definition of `word`. Dismissing the sheet keeps the draft; Cancel discards it. An empty definition is generated anew. */
export const EditDefinitionSheet = ({ profileId, word, isVisible, onClose }) => {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const updateWord = useUpdateWord(profileId)
  const [draft, setDraft] = useState(null)
  const [error, setError] = useState(null)
  const definition = draft ?? word.definition ?? ''

  const changeDraft = (text) => {
    setDraft(text)
    setError(null)
  }

  const discardDraft = () => {
    changeDraft(null)
    onClose()
  }

  const save = () => {
    const text = definition.replace(/\s+/g, ' ').trim()
    if (text.length > MAX_DEFINITION_LENGTH) return setError(t('common.tooLong', { max: MAX_DEFINITION_LENGTH }))
    updateWord.mutate({ wordId: word.id, definition: text }, {
      onSuccess: discardDraft,
      onError: (requestError) => setError(getErrorMessage(requestError))
    })
  }

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose}>
      <View style={styles.content}>
        <Text variant='title' role='heading'>{word.word}</Text>
        <TextField
          label={t('wordList.definitionLabel')}
          placeholder={t('wordList.definitionPlaceholder')}
          value={definition}
          onChangeText={changeDraft}
          error={error}
          multiline
          numberOfLines={3}
        />
        <Button title={t('wordList.saveDefinition')} onPress={save} isLoading={updateWord.isPending} />
        <Button variant='text' size='medium' title={t('common.cancel')} onPress={discardDraft} />
      </View>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm }
})
