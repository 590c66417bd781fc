import { Fragment, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'
import { useWords } from '../../api'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { ProfileBoundary } from '../../components/ProfileBoundary'
import { ProfileButton } from '../../components/ProfileButton'
import { QueryBoundary } from '../../components/QueryBoundary'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { SectionHeading } from '../../components/SectionHeading'
import { Text } from '../../components/Text'
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard'
import { colors, tints } from '../../constants/colors'
import { spacing } from '../../constants/layout'
import { DeleteWordSheet } from './DeleteWordSheet'
import { EditDefinitionSheet } from './EditDefinitionSheet'
import { useWordEntry } from './useWordEntry'
import { WordField } from './WordField'
import { MAX_WORD_COUNT } from './wordInput'
import { WordRow } from './WordRow'

export const WordListScreen = ({ navigation, route }) => (
  <ProfileBoundary profileId={route.params.profileId}>
    {(profile) => <WordList profile={profile} onBack={() => navigation.goBack()} />}
  </ProfileBoundary>
)

const WordList = ({ profile, onBack }) => {
  const { t } = useTranslation()
  const scrollRef = useRef(null)
  const wordsQuery = useWords(profile.id)
  const entry = useWordEntry(profile.id)
  const [sheet, setSheet] = useState({ name: null, word: null })
  // A definition can arrive while its sheet is open. A deleted word stays until its sheet has closed.
  const selectedWord = wordsQuery.data?.find(({ id }) => id === sheet.word?.id) ?? sheet.word
  const closeSheet = () => setSheet((current) => ({ ...current, name: null }))

  const openSheet = (name, word) => {
    Keyboard.dismiss()
    setSheet({ name, word })
  }

  const submitEntry = () => {
    scrollRef.current.scrollTo({ y: 0 })
    entry.submit()
  }

  const addButton = (
    <Button icon='plus' title={t('wordList.add', { count: Math.max(1, entry.words.length) })} onPress={submitEntry} isLoading={entry.isPending} />
  )

  return (
    <Screen
      header={<ScreenHeader onBack={onBack} title={t('wordList.title', { name: profile.name })} right={<ProfileButton profile={profile} />} />}
      footer={<ActionBar>{addButton}</ActionBar>}
      contentStyle={styles.content}
      scrollRef={scrollRef}
    >
      <WordField entry={entry} />
      <QueryBoundary
        query={wordsQuery}
        isEmpty={(words) => words.length === 0}
        empty={<EmptyState sprite='input-latin-letters' tint={tints.purple} title={t('wordList.emptyTitle')} message={t('wordList.emptyMessage', { name: profile.name })} />}
      >
        {(words) => (
          <>
            <SectionHeading title={t('wordList.heading')} detail={t('common.position', { current: words.length, total: MAX_WORD_COUNT })} style={styles.heading} />
            <Card isPadded={false}>
              {words.map((word, index) => (
                <WordRow
                  key={word.id}
                  word={word}
                  profileLanguage={profile.language}
                  hasDivider={index > 0}
                  onEdit={() => openSheet('edit', word)}
                  onDelete={() => openSheet('delete', word)}
                />
              ))}
            </Card>
            <Text variant='footnote' color={colors.textSecondary} align='center'>{t('wordList.listHint')}</Text>
          </>
        )}
      </QueryBoundary>
      {selectedWord && (
        <Fragment key={selectedWord.id}>
          <EditDefinitionSheet profileId={profile.id} word={selectedWord} isVisible={sheet.name === 'edit'} onClose={closeSheet} />
          <DeleteWordSheet profileId={profile.id} word={selectedWord} isVisible={sheet.name === 'delete'} onClose={closeSheet} />
        </Fragment>
      )}
      <UnsavedChangesGuard hasChanges={entry.words.length > 0} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  heading: { marginTop: spacing.xxs }
})
