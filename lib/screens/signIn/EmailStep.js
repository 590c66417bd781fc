import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { isOfflineError, useRequestCode, useSession } from '../../api'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { PrivacyPromise } from '../../components/PrivacyPromise'
import { SceneScreen } from '../../components/SceneScreen'
import { Text } from '../../components/Text'
import { TextField } from '../../components/TextField'
import { colors } from '../../constants/colors'
import { layout, spacing } from '../../constants/layout'
import { isFieldError, SignInError, UnreachableBanner } from './SignInError'
import { useLockout } from './useLockout'
import { WelcomeScene } from './WelcomeScene'

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/

export const EmailStep = ({ onCodeSent }) => {
  const { t } = useTranslation()
  const requestCode = useRequestCode()
  const lockout = useLockout()
  const isCompact = useWindowDimensions().height < layout.compactHeight
  const [input, setInput] = useState('')
  const [error, setError] = useState(null)
  const hasFieldError = lockout.isLocked || isFieldError(error)

  const changeInput = text => {
    setInput(text)
    setError(null)
    lockout.clearLock()
  }

  const submitEmail = () => {
    if (requestCode.isPending || lockout.isLocked) return
    const email = input.trim()
    if (!EMAIL_PATTERN.test(email)) return setError({ code: 'invalid_email' })

    setError(null)
    requestCode.mutate({ email }, {
      onSuccess: () => onCodeSent(email),
      onError: requestError => {
        setError(requestError)
        lockout.lockFromError(requestError)
      }
    })
  }

  return (
    <SceneScreen
      sceneHeight={412}
      scene={({ height }) => <WelcomeScene height={height} isCompact={isCompact} />}
      contentStyle={isCompact && styles.compactContent}
      footer={(
        <ActionBar>
          <Button title={t('signIn.requestCode')} isLoading={requestCode.isPending} disabled={lockout.isLocked} onPress={submitEmail} />
        </ActionBar>
      )}
    >
      {isOfflineError(error) ? <UnreachableBanner /> : <Introduction isCompact={isCompact} />}
      <TextField
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        icon='envelope'
        value={input}
        isInvalid={hasFieldError}
        onChangeText={changeInput}
        onSubmitEditing={submitEmail}
        inputMode='email'
        autoComplete='email'
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='send'
        style={isCompact ? styles.compactField : styles.field}
      />
      <SignInError error={error} lockout={lockout} />
      {!hasFieldError && <PrivacyPromise text={t('signIn.promise')} style={styles.promise} />}
    </SceneScreen>
  )
}

const Introduction = ({ isCompact }) => {
  const { t } = useTranslation()
  const { isExpired } = useSession()

  return (
    <View style={styles.introduction}>
      <Text role='heading' variant={isCompact ? 'title' : 'display'} align='center'>{t('signIn.title')}</Text>
      <Text color={colors.textSecondary} align='center'>{t(isExpired ? 'signIn.expiredMessage' : 'signIn.message')}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  compactContent: { paddingTop: spacing.md },
  introduction: { maxWidth: 320, alignSelf: 'center', gap: spacing.xs },
  field: { marginTop: spacing.xl },
  compactField: { marginTop: spacing.sm },
  promise: { marginTop: spacing.xs }
})
