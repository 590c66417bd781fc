import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { isOfflineError, useRequestCode, useVerifyCode } from '../../api'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { CODE_LENGTH, CodeInput } from '../../components/CodeInput'
import { Illustration } from '../../components/Illustration'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { Text } from '../../components/Text'
import { colors, tints } from '../../constants/colors'
import { layout, spacing } from '../../constants/layout'
import { fontFamilies } from '../../constants/typography'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { SignInError, UnreachableBanner } from './SignInError'
import { useLockout } from './useLockout'

const TOP_SPACE_RATIO = 0.2

export const CodeStep = ({ email, onBack }) => {
  const { t } = useTranslation()
  const verifyCode = useVerifyCode()
  const requestCode = useRequestCode()
  const lockout = useLockout()
  const { height } = useWindowDimensions()
  const isCompact = height < layout.compactHeight
  const sectionStyle = isCompact ? styles.compactSection : styles.section
  const [code, setCode] = useState('')
  const [error, setError] = useState(null)
  const isResent = requestCode.isSuccess && !error
  const isDisabled = lockout.isLocked || code.length < CODE_LENGTH
  useAnnouncement(isResent && t('signIn.codeResent'))

  const changeCode = digits => {
    setCode(digits)
    setError(null)
  }

  const handleError = requestError => {
    setError(requestError)
    lockout.lockFromError(requestError)
    // A refused code is of no further use. After a network failure the same code can be sent again.
    if (['invalid_code', 'email_locked'].includes(requestError.code)) setCode('')
  }

  const submitCode = () => {
    if (isDisabled || verifyCode.isPending) return
    setError(null)
    requestCode.reset()
    verifyCode.mutate({ email, code }, { onError: handleError })
  }

  const resendCode = () => {
    setError(null)
    requestCode.mutate({ email }, { onSuccess: () => setCode(''), onError: handleError })
  }

  return (
    <Screen
      header={<ScreenHeader onBack={onBack} />}
      contentStyle={[styles.content, !isCompact && { paddingTop: (height - layout.compactHeight) * TOP_SPACE_RATIO }]}
      footer={(
        <ActionBar>
          <Button title={t('signIn.submit')} isLoading={verifyCode.isPending} disabled={isDisabled} onPress={submitCode} />
        </ActionBar>
      )}
    >
      <Illustration sprite='love-letter' accentSprite='key' tint={tints.blue} size={isCompact ? 170 : 250} />
      <Text role='heading' variant={isCompact ? 'title' : 'display'} align='center' style={!isCompact && styles.title}>{t('signIn.codeTitle')}</Text>
      <Text color={colors.textSecondary} align='center' style={styles.message}>{t('signIn.codeMessage')}</Text>
      <Text align='center' style={styles.email}>{email}</Text>
      <CodeInput
        autoFocus
        label={t('signIn.codeLabel')}
        value={code}
        hasError={lockout.isLocked || error?.code === 'invalid_code'}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
        style={sectionStyle}
      />
      <SignInError isCentered error={error} lockout={lockout} />
      {isOfflineError(error)
        ? <UnreachableBanner style={sectionStyle} />
        : (
          <Text color={isResent ? colors.success : colors.textSecondary} align='center' style={sectionStyle}>
            {t(isResent ? 'signIn.codeResent' : 'signIn.spamHint')}
          </Text>
          )}
      <Button variant='text' title={t('signIn.resendCode')} isLoading={requestCode.isPending} disabled={lockout.isLocked} onPress={resendCode} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: 0 },
  title: { marginTop: spacing.md },
  message: { marginTop: spacing.xs },
  email: { fontFamily: fontFamilies.medium },
  section: { marginTop: spacing.xl },
  compactSection: { marginTop: spacing.sm }
})
