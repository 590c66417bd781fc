import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BottomSheet } from '../../components/BottomSheet'
import { Confirmation } from '../../components/Confirmation'
import { OptionList } from '../../components/OptionList'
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
          <Confirmation
            title={t('profileForm.confirmLevelTitle')}
            message={t('profileForm.confirmLevelMessage', { language: t(`languages.${draft.language}`) })}
            confirmLabel={t('profileForm.confirmLevel', { lexile: draft.lexile })}
            onConfirm={() => applyChanges(draft)}
            onCancel={close}
          >
            <LevelPicker {...fields} {...draft} onChange={(lexile) => setDraft({ ...draft, lexile })} />
          </Confirmation>
        )}
      </BottomSheet>
    </>
  )
}
