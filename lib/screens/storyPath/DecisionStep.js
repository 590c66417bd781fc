import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ChoiceLetter, CHOICE_LETTERS } from '../../components/ChoiceLetter'
import { Sprite } from '../../components/Sprite'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { radii, shadow, spacing } from '../../constants/layout'
import { MARKER_SIZE, NodeMarker } from './NodeMarker'
import { CURVE_RADIUS, Road } from './Road'
import { useHeight } from './useHeight'

const NODE_X = MARKER_SIZE / 2
const BRANCH_INSET = 84
const SPRITE_SIZE = 44
const TOP_GAP = 20
const MAX_LABEL_FONT_SCALE = 1.3
// On a narrower map the chosen label may cover the road's curve, so that its words fit.
const MIN_WIDTH_WITH_CURVE_SPACE = 320

/** A node with its chosen branch on the road, and up to two unchosen branches above and below it. */
export const DecisionStep = ({ node, width, accent, labelStyle, isMirrored, onPress }) => {
  const { t } = useTranslation()
  const [aboveHeight, onAboveLayout] = useHeight()
  const [rowHeight, onRowLayout] = useHeight()
  const [belowHeight, onBelowLayout] = useHeight()

  const choices = node.choices.map((choice, index) => ({ ...choice, index, letter: CHOICE_LETTERS[index] }))
  const chosen = choices.find(choice => choice.id === node.chosenChoiceId)
  const [above, below] = choices.filter(choice => choice !== chosen)

  const nodeY = TOP_GAP + aboveHeight + rowHeight / 2
  const height = TOP_GAP + aboveHeight + rowHeight + belowHeight
  const exitX = width - NODE_X
  const entry = node.index === 0 ? `M${NODE_X} ${nodeY}` : `M${NODE_X} ${height + 1} V${nodeY}`
  const drawBranch = y => `M${NODE_X + 16} ${nodeY} Q${NODE_X + 24} ${y} ${BRANCH_INSET} ${y}`
  const sideStyle = isMirrored && styles.mirrored

  return (
    <View style={styles.step}>
      <Road
        width={width}
        height={height}
        isMirrored={isMirrored}
        path={`${entry} H${exitX - CURVE_RADIUS} Q${exitX} ${nodeY} ${exitX} ${nodeY - CURVE_RADIUS} V0`}
        branchPath={drawBranch(TOP_GAP + aboveHeight / 2) + (below ? drawBranch(height - belowHeight / 2) : '')}
      />
      <View style={[styles.sprite, isMirrored ? styles.spriteRight : styles.spriteLeft]}>
        <Sprite name={node.spriteId} size={SPRITE_SIZE} />
      </View>
      <UnchosenBranch choice={above} labelStyle={labelStyle} style={sideStyle} onLayout={onAboveLayout} />
      <View style={[styles.row, sideStyle]} onLayout={onRowLayout}>
        <NodeMarker node={node} accent={accent} onPress={onPress} />
        <View style={styles.chosenSlot}>
          <View accessible aria-label={t('storyPath.chosenLabel', chosen)} style={[styles.chosen, { backgroundColor: accent }]}>
            <ChoiceLetter index={chosen.index} size={28} color={accent} backgroundColor={colors.surface} />
            <Text variant='label' color={colors.textInverse} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} style={[styles.chosenText, labelStyle]}>{chosen.label}</Text>
          </View>
        </View>
        {width >= MIN_WIDTH_WITH_CURVE_SPACE && <View style={styles.curveSpace} />}
      </View>
      {below && <UnchosenBranch choice={below} labelStyle={labelStyle} style={sideStyle} onLayout={onBelowLayout} />}
    </View>
  )
}

const UnchosenBranch = ({ choice, labelStyle, style, onLayout }) => {
  const { t } = useTranslation()
  return (
    <View style={[styles.row, style]} onLayout={onLayout}>
      <View style={styles.branchSpace} />
      <View accessible aria-label={t('storyPath.unchosenLabel', choice)} style={styles.unchosen}>
        <Text variant='caption' color={colors.textSecondary} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} style={labelStyle}>
          {t('storyPath.branch', choice)}
        </Text>
      </View>
      <View style={styles.curveSpace} />
    </View>
  )
}

const styles = StyleSheet.create({
  step: { paddingTop: TOP_GAP },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
  mirrored: { flexDirection: 'row-reverse' },
  sprite: { position: 'absolute', top: 0 },
  spriteLeft: { left: 0 },
  spriteRight: { right: 0 },
  chosenSlot: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  chosen: {
    ...shadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: 6,
    paddingLeft: 6,
    paddingRight: spacing.sm,
    borderRadius: radii.button
  },
  chosenText: { flexShrink: 1, fontSize: 15, lineHeight: 20 },
  curveSpace: { width: 42 },
  branchSpace: { width: BRANCH_INSET },
  unchosen: {
    flexShrink: 1,
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.input,
    backgroundColor: colors.background
  }
})
