import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Avatar } from '../../components/Avatar'
import { CheckMark } from '../../components/CheckMark'
import { FieldLabel } from '../../components/FieldLabel'
import { Touchable } from '../../components/Touchable'
import { avatarIds } from '../../constants/avatars'
import { colors } from '../../constants/colors'
import { layout, radii, spacing } from '../../constants/layout'

const AVATAR_SIZE = 52
const OPTION_SIZE = AVATAR_SIZE + 6

/** A scrolling row of the avatars, or with `isGrid` all of them at once. */
export const AvatarPicker = ({ value, onChange, isGrid }) => {
  const { t } = useTranslation()
  const scrollRef = useRef(null)
  const label = t('profileForm.avatar')

  const options = avatarIds.map((id) => (
    <View key={id} style={isGrid && styles.cell}>
      <Touchable
        role='radio'
        aria-checked={id === value}
        accessibilityLabel={t(`avatars.${id}`)}
        onPress={() => onChange(id)}
        style={[styles.option, id === value && styles.selectedOption]}
      >
        <Avatar avatar={id} size={AVATAR_SIZE} />
        {id === value && <CheckMark size={22} style={styles.checkMark} />}
      </Touchable>
    </View>
  ))

  if (isGrid) {
    return (
      <View>
        <FieldLabel isCompact>{label}</FieldLabel>
        <View role='radiogroup' accessibilityLabel={label} style={styles.grid}>{options}</View>
      </View>
    )
  }

  const revealSelection = () => {
    scrollRef.current.scrollTo({ x: Math.max(0, avatarIds.indexOf(value) - 2) * (OPTION_SIZE + spacing.xxs), animated: false })
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role='radiogroup'
      accessibilityLabel={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      onLayout={revealSelection}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {options}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  cell: { width: '25%', alignItems: 'center' },
  scroller: { marginHorizontal: -layout.cardPadding, marginVertical: -spacing.xxs },
  row: { gap: spacing.xxs, paddingHorizontal: layout.cardPadding, paddingBottom: spacing.xxs },
  option: { borderWidth: (OPTION_SIZE - AVATAR_SIZE) / 2, borderColor: colors.transparent, borderRadius: radii.pill },
  selectedOption: { borderColor: colors.textPrimary },
  checkMark: { position: 'absolute', right: -6, bottom: -6 }
})
