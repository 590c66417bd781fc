import { ListItem } from '@rneui/themed'
import { StyleSheet, View } from 'react-native'
import { colors } from '../constants/colors'
import { layout } from '../constants/layout'
import { Icon } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** A row of a Card without padding. With `onPress` it is a button and shows a chevron. */
export const ListRow = ({
  title, subtitle, sprite, icon, left, right, tint, onPress, isDestructive = false, hasDivider = false, accessibilityLabel, style
}) => {
  const color = isDestructive ? colors.error : colors.textPrimary

  return (
    <ListItem
      Component={onPress ? Touchable : View}
      onPress={onPress}
      accessibilityLabel={accessibilityLabel}
      style={[styles.row, style]}
      containerStyle={[hasDivider && styles.divider]}
    >
      {/* One child, because ListItem inserts a spacer after each, even before an absent one. */}
      <>
        {left}
        {(sprite || icon) && <IconTile sprite={sprite} icon={icon} color={color} tint={isDestructive ? colors.errorContainer : tint} />}
        <ListItem.Content>
          <Text variant='label' color={color} style={styles.text}>{title}</Text>
          {subtitle ? <Text variant='footnote' color={colors.textSecondary} style={styles.text}>{subtitle}</Text> : null}
        </ListItem.Content>
        {right}
        {onPress && <Icon name='chevron-right' size={14} color={colors.textSecondary} />}
      </>
    </ListItem>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: layout.cardPadding },
  divider: { borderBottomWidth: 1 },
  text: { maxWidth: '100%' }
})
