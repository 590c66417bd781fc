import { useNavigation } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { FieldError } from '../../components/FieldError'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard'
import { spacing } from '../../constants/layout'
import { useErrorMessage } from '../../hooks/useErrorMessage'

/**
 * The frame of both profile forms. It validates `form` before `onSubmit(fields)`, guards unsaved edits,
 * and returns to the Profile Picker once `isSaved`. `error` is the `ApiError` of a failed save.
 */
export const ProfileFormLayout = ({ form, title, submitLabel, onSubmit, isSaving, isSaved, error, children }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const getErrorMessage = useErrorMessage()
  const scrollRef = useRef(null)

  // An effect, so that the guard is released before the screen is removed.
  useEffect(() => {
    if (isSaved) navigation.popTo('ProfilePicker')
  }, [isSaved, navigation])

  // A text field scrolls into view when validation focuses it; the birth year cannot take focus.
  const revealBirthYear = (errors) => {
    if (errors.birthYear) scrollRef.current.scrollTo({ y: 0 })
  }

  const submitForm = () => form.handleSubmit((fields) => {
    Keyboard.dismiss()
    onSubmit(fields)
  }, revealBirthYear)()

  const footer = (
    <ActionBar>
      <FieldError message={error?.code === 'blocked_text' ? t('profileForm.nameBlocked') : getErrorMessage(error)} isCentered />
      <Button title={submitLabel} onPress={submitForm} isLoading={isSaving || isSaved} />
    </ActionBar>
  )

  return (
    <FormProvider {...form}>
      <Screen header={<ScreenHeader onBack={() => navigation.goBack()} title={title} />} footer={footer} contentStyle={styles.content} scrollRef={scrollRef}>
        {children}
        <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isSaved} />
      </Screen>
    </FormProvider>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm }
})
