import { useState } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAddAdultBirthYear, useRequestCode } from '../api'
import { ActionBar } from '../components/ActionBar'
import { Button } from '../components/Button'
import { Card } from '../components/Card'
import { CODE_LENGTH, CodeInput } from '../components/CodeInput'
import { EmptyState } from '../components/EmptyState'
import { FieldError } from '../components/FieldError'
import { FieldLabel } from '../components/FieldLabel'
import { IconTile } from '../components/IconTile'
import { Screen } from '../components/Screen'
import { ScreenHeader } from '../components/ScreenHeader'
import { Text } from '../components/Text'
import { TextField } from '../components/TextField'
import { colors, tints } from '../constants/colors'
import { spacing } from '../constants/layout'
import { useErrorMessage } from '../hooks/useErrorMessage'
import { isAdultBirthYear, YEAR_LENGTH } from './gateRules'
import { useGateLock } from './useGateLock'

/** Mails a code to `email`, which is never displayed, and adds a year of birth in exchange for that code. */
export const RecoveryForm = ({ email, onPass, onBack }) => {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const requestCode = useRequestCode()
  const addYear = useAddAdultBirthYear()
  const { clearFailures } = useGateLock()
  const [sentCodeCount, setSentCodeCount] = useState(0)
  const { control, handleSubmit, setError } = useForm({ defaultValues: { code: '', year: '' } })

  const sendCode = () => requestCode.mutate({ email }, { onSuccess: () => setSentCodeCount((count) => count + 1) })

  const submit = handleSubmit(({ code, year }) => addYear.mutate({ code, year: Number(year) }, {
    onSuccess: () => {
      clearFailures()
      onPass()
    },
    onError: (error) => setError(error.code === 'invalid_birth_year' ? 'year' : 'code', { message: getErrorMessage(error) })
  }))

  const header = <ScreenHeader onBack={onBack} title={t('adultGate.notWorking')} />
  const sendError = <FieldError message={getErrorMessage(requestCode.error)} isCentered />

  if (sentCodeCount === 0) {
    const sendButton = <Button title={t('signIn.requestCode')} onPress={sendCode} isLoading={requestCode.isPending} />
    return (
      <Screen header={header} footer={<ActionBar>{sendError}{sendButton}</ActionBar>}>
        <EmptyState sprite='love-letter' tint={tints.blue} title={t('adultGate.recoveryTitle')} message={t('adultGate.recoveryMessage')} />
      </Screen>
    )
  }

  return (
    <Screen
      header={header}
      footer={<ActionBar><Button title={t('adultGate.addYear')} onPress={submit} isLoading={addYear.isPending} /></ActionBar>}
      contentStyle={styles.content}
    >
      <Card style={styles.notice}>
        <IconTile sprite='love-letter' tint={tints.blue} />
        <Text style={styles.noticeText}>{t('adultGate.codeSent')}</Text>
      </Card>
      <Controller
        control={control}
        name='code'
        rules={{ validate: (code) => code.length === CODE_LENGTH || t('adultGate.incompleteCode') }}
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <View>
            <FieldLabel>{t('adultGate.codeLabel')}</FieldLabel>
            <CodeInput label={t('adultGate.codeLabel')} value={value} onChangeText={onChange} hasError={Boolean(error)} autoFocus />
            <FieldError message={error?.message} />
          </View>
        )}
      />
      <Controller
        control={control}
        name='year'
        rules={{ validate: (year) => isAdultBirthYear(Number(year), Date.now()) || getErrorMessage('invalid_birth_year') }}
        render={({ field, fieldState: { error } }) => (
          <TextField
            ref={field.ref}
            label={t('adultGate.yearLabel')}
            value={field.value}
            onChangeText={(text) => field.onChange(text.replace(/\D/g, '').slice(0, YEAR_LENGTH))}
            error={error?.message}
            inputMode='numeric'
            onSubmitEditing={submit}
          />
        )}
      />
      <Button variant='text' title={t('signIn.resendCode')} onPress={sendCode} isLoading={requestCode.isPending} />
      {sentCodeCount > 1 && requestCode.isSuccess && <Text color={colors.success} align='center'>{t('signIn.codeResent')}</Text>}
      {sendError}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { maxWidth: 440, gap: spacing.md },
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noticeText: { flex: 1 }
})
