import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useProgress } from '../../api'
import { Card } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { tints } from '../../constants/colors'

export const ProfileMenu = ({ profile }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: progress } = useProgress(profile.id)
  const openScreen = (name) => navigation.navigate(name, { profileId: profile.id })

  const wordSummary = progress?.wordCount
    ? t('adultHub.wordSummary', { count: progress.wordCount, masteredCount: progress.masteredWordCount })
    : t('adultHub.wordListHint')

  return (
    <Card isPadded={false}>
      <ListRow sprite='bar-chart' tint={tints.blue} title={t('adultHub.progress')} subtitle={t('adultHub.progressHint')} onPress={() => openScreen('Progress')} hasDivider />
      <ListRow sprite='input-latin-letters' tint={tints.purple} title={t('adultHub.wordList')} subtitle={wordSummary} onPress={() => openScreen('WordList')} hasDivider />
      <ListRow sprite='pencil' tint={tints.peach} title={t('adultHub.settings')} subtitle={t('adultHub.settingsHint')} onPress={() => openScreen('ProfileForm')} />
    </Card>
  )
}
