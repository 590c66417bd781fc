import { StyleSheet } from 'react-native'
import { colors } from '../constants/colors'
import { spacing } from '../constants/layout'
import { Button } from './Button'
import { Card } from './Card'
import { FieldError } from './FieldError'
import { Text } from './Text'

/** A tinted card that asks the adult for one decision. */
export const NoticeCard = ({ title, message, actionLabel, onAction, isLoading, error }) => (
  <Card backgroundColor={colors.primaryContainer} style={styles.card}>
    <Text variant='heading' role='heading'>{title}</Text>
    <Text>{message}</Text>
    <Button variant='dark' size='medium' title={actionLabel} onPress={onAction} isLoading={isLoading} style={styles.action} />
    <FieldError message={error} />
  </Card>
)

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  action: { marginTop: spacing.xxs }
})
