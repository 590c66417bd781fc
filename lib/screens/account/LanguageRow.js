import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useUpdateAccount } from '../../api'
import { BottomSheet } from '../../components/BottomSheet'
import { FieldError } from '../../components/FieldError'
import { ListRow } from '../../components/ListRow'
import { OptionList } from '../../components/OptionList'
import { useErrorMessage } from '../../hooks/useErrorMessage'
import { SUPPORTED_LANGUAGES } from '../../i18n'

export const LanguageRow = () => {
  const { t, i18n } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const updateAccount = useUpdateAccount()
  const [isOpen, setIsOpen] = useState(false)
  const options = SUPPORTED_LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))

  const close = () => {
    updateAccount.reset()
    setIsOpen(false)
  }

  return (
    <>
      <ListRow icon='globe' title={t('account.language')} subtitle={t(`languages.${i18n.language}`)} onPress={() => setIsOpen(true)} hasDivider />
      <BottomSheet isVisible={isOpen} onClose={close}>
        <OptionList
          title={t('account.language')}
          options={options}
          value={updateAccount.isPending ? updateAccount.variables.interfaceLanguage : i18n.language}
          onSelect={(interfaceLanguage) => updateAccount.mutate({ interfaceLanguage }, { onSuccess: close })}
        />
        <FieldError message={getErrorMessage(updateAccount.error)} isCentered />
      </BottomSheet>
    </>
  )
}
