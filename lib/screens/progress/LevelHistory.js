import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useLevelChanges } from '../../api'
import { Button } from '../../components/Button'
import { IconTile } from '../../components/IconTile'
import { QueryBoundary } from '../../components/QueryBoundary'
import { Text } from '../../components/Text'
import { colors, tints } from '../../constants/colors'
import { spacing } from '../../constants/layout'
import { describeLevelChange } from './describeLevelChange'
import { ShowMoreButton } from './ShowMoreButton'

export const LevelHistory = ({ profileId, onClose }) => {
  const { t } = useTranslation()
  const changesQuery = useLevelChanges(profileId)

  return (
    <View style={styles.history}>
      <Text variant='title' role='heading' align='center'>{t('progress.historyTitle')}</Text>
      <QueryBoundary query={changesQuery}>
        {(changes) => changes.map((change) => <LevelChangeRow key={change.id} change={change} />)}
      </QueryBoundary>
      <ShowMoreButton query={changesQuery} />
      <Button variant='secondary' size='medium' title={t('common.done')} onPress={onClose} />
    </View>
  )
}

const getTileProps = ({ reason, from, to }) => {
  if (reason === 'manual') return { icon: 'pen', tint: tints.blue, color: colors.textPrimary }
  if (to > from) return { icon: 'arrow-up', tint: colors.successContainer, color: colors.success }
  return { icon: 'arrow-down', tint: colors.primaryContainer, color: colors.primaryText }
}

const LevelChangeRow = ({ change }) => {
  const { t } = useTranslation()
  return (
    <View accessible style={styles.row}>
      <IconTile {...getTileProps(change)} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant='label'>{t('progress.change', { from: change.from, to: change.to })}</Text>
          <Text variant='footnote' color={colors.textSecondary}>{t('formats.mediumDate', { date: new Date(change.at) })}</Text>
        </View>
        <Text variant='footnote'>{describeLevelChange(change, t)}</Text>
        {change.storyWpm !== null && change.medianWpm !== null && (
          <Text variant='footnote' color={colors.textSecondary}>{t('progress.changeSpeed', { storyWpm: change.storyWpm, medianWpm: change.medianWpm })}</Text>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  history: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: spacing.xs }
})
