import { Children } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { spacing } from '../../constants/layout'

const MIN_FIELD_WIDTH = 140

/** Puts two fields side by side, or one under the other on a narrow screen or with large text. */
export const FieldRow = ({ children }) => {
  const { fontScale } = useWindowDimensions()
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>{child}</View>)}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, rowGap: spacing.sm },
  field: { flexGrow: 1, flexShrink: 1 }
})
