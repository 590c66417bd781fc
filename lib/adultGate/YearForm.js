import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { ActionBar } from '../components/ActionBar'
import { Button } from '../components/Button'
import { DigitBoxes } from '../components/DigitBoxes'
import { FieldError } from '../components/FieldError'
import { PillButton } from '../components/PillButton'
import { Screen } from '../components/Screen'
import { ScreenHeader } from '../components/ScreenHeader'
import { SpokenHeading } from '../components/SpokenHeading'
import { Sprite } from '../components/Sprite'
import { Text } from '../components/Text'
import { colors } from '../constants/colors'
import { layout, radii, spacing } from '../constants/layout'
import { YEAR_LENGTH } from './gateRules'
import { NumericKeypad } from './NumericKeypad'
import { useGateLock } from './useGateLock'
import { useYearCheck } from './useYearCheck'

const MIN_HEIGHT_FOR_ART = 780

/** Asks for a year of birth on its own keypad, which offers a child no autofill or paste. */
export const YearForm = ({ onPass, onCancel, onRecover }) => {
  const { t } = useTranslation()
  const { height } = useWindowDimensions()
  const { checkYear, isFirstYear } = useYearCheck()
  const { lockSeconds, recordFailure, clearFailures } = useGateLock()
  const [digits, setDigits] = useState('')
  const [errorKey, setErrorKey] = useState(null)
  const [isChecking, setIsChecking] = useState(false)
  const isLocked = lockSeconds > 0
  const isTall = height >= MIN_HEIGHT_FOR_ART
  const error = isLocked ? t('adultGate.locked', { count: lockSeconds }) : errorKey && t(errorKey)

  const updateDigits = (update) => {
    setErrorKey(null)
    setDigits(update)
  }

  const submitYear = async () => {
    if (digits.length < YEAR_LENGTH) return setErrorKey('adultGate.incompleteYear')
    setIsChecking(true)
    if (await checkYear(Number(digits))) {
      clearFailures()
      return onPass()
    }
    recordFailure()
    setDigits('')
    setErrorKey('adultGate.wrongYear')
    setIsChecking(false)
  }

  const recoverButton = !isFirstYear && <PillButton title={t('adultGate.notWorking')} onPress={onRecover} />

  return (
    <Screen
      header={<ScreenHeader onClose={onCancel} right={recoverButton} />}
      footer={
        <ActionBar>
          <Button title={t('common.continue')} onPress={submitYear} isLoading={isChecking} disabled={isLocked} />
        </ActionBar>
      }
      contentStyle={styles.content}
    >
      <View style={[styles.prompt, isTall && styles.tallPrompt]}>
        {isTall && <View style={styles.art}><Sprite name='locked' size={64} /></View>}
        <SpokenHeading text={t('common.askGrownUp')} variant={isTall ? 'display' : 'title'} isCentered />
        <Text variant={height < layout.compactHeight ? 'footnote' : 'body'} color={colors.textSecondary} align='center'>
          {t(isFirstYear ? 'adultGate.firstInstruction' : 'adultGate.instruction')}
        </Text>
        <View accessible accessibilityLabel={t('adultGate.enteredYear', { digits })} style={styles.digits}>
          <DigitBoxes value={digits} length={YEAR_LENGTH} hasError={Boolean(error)} isFocused={!isLocked} />
        </View>
        <View style={styles.error}>
          <FieldError message={error} announcement={isLocked ? t('adultGate.lockStarted') : error} isCentered style={styles.errorMessage} />
        </View>
      </View>
      <NumericKeypad
        disabled={isLocked || isChecking}
        onDigit={(digit) => updateDigits((current) => (current + digit).slice(0, YEAR_LENGTH))}
        onDelete={() => updateDigits((current) => current.slice(0, -1))}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: 0, paddingBottom: spacing.xs },
  prompt: { alignItems: 'center' },
  tallPrompt: { gap: spacing.xs, marginBottom: spacing.xs },
  art: { marginBottom: spacing.xxs, padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.primaryContainer },
  digits: { width: 268, marginTop: spacing.xs },
  error: { minHeight: spacing.xxl, justifyContent: 'center' },
  errorMessage: { marginTop: 0 }
})
