import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { colors, tints } from '../constants/colors'
import { spacing } from '../constants/layout'
import { Button } from './Button'
import { FieldError } from './FieldError'
import { Illustration } from './Illustration'
import { TitledMessage } from './TitledMessage'

/** The content of a sheet: a picture, a title, a message, an action and Cancel. Without `confirmLabel` it only informs. */
export const Confirmation = ({
  sprite, tint, title, message, confirmLabel, onConfirm, cancelLabel, onCancel,
  isDestructive = false, isLoading = false, isSpoken = false, error, children
}) => {
  const { t } = useTranslation()

  return (
    <View style={styles.content}>
      {sprite && <Illustration sprite={sprite} tint={tint ?? (isDestructive ? colors.errorContainer : tints.orange)} size={130} />}
      <TitledMessage title={title} message={message} isSpoken={isSpoken} />
      {children}
      <FieldError isCentered message={error} />
      <View style={styles.actions}>
        {confirmLabel && <Button variant={isDestructive ? 'danger' : 'primary'} title={confirmLabel} isLoading={isLoading} onPress={onConfirm} />}
        <Button variant={confirmLabel ? 'text' : 'primary'} title={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  actions: { gap: spacing.xxs, marginTop: spacing.xs }
})
