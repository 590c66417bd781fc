import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { BottomSheet } from '../../components/BottomSheet'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { OptionList } from '../../components/OptionList'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { spacing } from '../../constants/layout'
import { SUPPORTED_LANGUAGES } from '../../i18n'
import { LevelPicker } from './LevelPicker'
import { SelectButton } from './SelectButton'

/** Picks the story language. With `needsLevelConfirmation`, a second step of the same sheet confirms the level. */
export const LanguageField = ({ fields, onChange, needsLevelConfirmation }) => {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const [draft, setDraft] = useState(null)
  const label = t('profileForm.language')
  const options = SUPPORTED_LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))

  const open = () => {
    setDraft(null)
    setIsOpen(true)
  }
  const close = () => setIsOpen(false)

  // A voice speaks one language, so the choice of voice does not carry over.
  const applyChanges = (changes) => {
    onChange({ ...changes, ttsVoice: null })
    close()
  }

  const selectLanguage = (language) => {
    if (language === fields.language) close()
    else if (needsLevelConfirmation) setDraft({ language, lexile: fields.lexile })
    else applyChanges({ language })
  }

  return (
    <>
      <SelectButton label={label} valueLabel={t(`languages.${fields.language}`)} onPress={open} />
      <BottomSheet isVisible={isOpen} onClose={close}>
        {!draft && <OptionList title={label} options={options} value={fields.language} onSelect={selectLanguage} />}
        {draft && (
          <View style={styles.confirmation}>
            <Text variant='title' role='heading' align='center'>{t('profileForm.confirmLevelTitle')}</Text>
            <Text color={colors.textSecondary} align='center'>{t('profileForm.confirmLevelMessage', { language: t(`languages.${draft.language}`) })}</Text>
            <Card>
              <LevelPicker {...fields} {...draft} onChange={(lexile) => setDraft({ ...draft, lexile })} />
            </Card>
            <Button title={t('profileForm.confirmLevel', { lexile: draft.lexile })} onPress={() => applyChanges(draft)} />
            <Button variant='text' size='medium' title={t('common.cancel')} onPress={close} />
          </View>
        )}
      </BottomSheet>
    </>
  )
}

const styles = StyleSheet.create({
  confirmation: { gap: spacing.sm }
})
