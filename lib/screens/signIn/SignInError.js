import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { isOfflineError } from '../../api'
import { FieldError } from '../../components/FieldError'
import { StatusBanner } from '../../components/StatusBanner'
import { useErrorMessage } from '../../hooks/useErrorMessage'
import { isLockoutError } from './useLockout'

/** The error under a sign-in field: the lockout countdown, or the message of `error`. */
export const SignInError = ({ error, lockout, isCentered }) => {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()

  if (lockout.isLocked) {
    const message = t('signIn.lockout', { time: formatCountdown(lockout.remainingSeconds) })
    return <FieldError isCentered={isCentered} message={message} announcement={getErrorMessage('email_locked')} />
  }
  return <FieldError isCentered={isCentered} message={isFieldError(error) ? getErrorMessage(error) : null} />
}

export const UnreachableBanner = ({ style }) => {
  const { t } = useTranslation()
  // On a small phone the keyboard leaves room only for the field.
  useEffect(() => { Keyboard.dismiss() }, [])

  return <StatusBanner style={style} title={t('signIn.unreachableTitle')} message={t('common.offlineHint')} />
}

export const isFieldError = error => Boolean(error) && !isOfflineError(error) && !isLockoutError(error)

const formatCountdown = seconds => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
