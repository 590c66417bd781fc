import { StyleSheet, View } from 'react-native'
import { colors } from '../constants/colors'
import { spacing } from '../constants/layout'
import { Text } from './Text'

/** A heading with a grey `detail` such as a count, or with `children`, at its right. */
export const SectionHeading = ({ title, detail, children, style }) => (
  <View style={[styles.row, style]}>
    <Text variant='heading' role='heading' style={styles.title}>{title}</Text>
    {detail && <Text variant='caption' color={colors.textSecondary}>{detail}</Text>}
    {children}
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs, rowGap: spacing.xxs },
  title: { flexGrow: 1, flexShrink: 1 }
})
