import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { contentColumn, layout, spacing } from '../constants/layout'
import { IconButton } from './IconButton'
import { SpokenHeading } from './SpokenHeading'
import { Text } from './Text'

const titleProps = { numberOfLines: 2, maxFontSizeMultiplier: 1.4 }
const LONG_TITLE_LENGTH = 16

/** The top row of a screen: a back or close button (or `left`), a `title` or `children`, and `right`. */
export const ScreenHeader = ({ onBack, onClose, title, isSpoken = false, speakerColor, left, right, children }) => {
  const { t } = useTranslation()
  const isCompact = useWindowDimensions().width < layout.compactWidth
  const spokenVariant = isCompact || title?.length > LONG_TITLE_LENGTH ? 'heading' : 'title'

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && <IconButton icon='arrow-left' label={t('common.back')} onPress={onBack} />}
        {onClose && <IconButton icon='xmark' label={t('common.close')} onPress={onClose} />}
        {left}
      </View>
      <View style={styles.center}>
        {title && isSpoken && (
          <SpokenHeading isCentered text={title} variant={spokenVariant} speakerColor={speakerColor} style={styles.spokenTitle} {...titleProps} />
        )}
        {title && !isSpoken && <Text role='heading' variant='heading' align='center' {...titleProps}>{title}</Text>}
        {children}
      </View>
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    minHeight: layout.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: layout.screenPadding,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xs
  },
  side: { minWidth: layout.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  right: { justifyContent: 'flex-end' },
  center: { flex: 1, alignItems: 'center' },
  spokenTitle: { maxWidth: '100%', paddingLeft: 6 }
})
