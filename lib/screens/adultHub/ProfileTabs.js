import { ScrollView, StyleSheet } from 'react-native'
import { Chip } from '../../components/Chip'
import { layout, spacing } from '../../constants/layout'

export const ProfileTabs = ({ profiles, selectedId, onSelect }) => (
  <ScrollView horizontal role='radiogroup' showsHorizontalScrollIndicator={false} style={styles.scroller} contentContainerStyle={styles.tabs}>
    {profiles.map(({ id, name, avatar }) => (
      <Chip key={id} variant='solid' label={name} avatar={avatar} isSelected={id === selectedId} onPress={() => onSelect(id)} />
    ))}
  </ScrollView>
)

// The negative margins let the chips scroll to the screen's edges and keep their shadows unclipped.
const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -layout.screenPadding, marginBottom: -spacing.md },
  tabs: { gap: spacing.xs, paddingHorizontal: layout.screenPadding, paddingBottom: spacing.md }
})
