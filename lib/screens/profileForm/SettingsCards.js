import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card } from '../../components/Card'
import { SectionHeading } from '../../components/SectionHeading'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { spacing } from '../../constants/layout'
import { FontFields } from './FontFields'
import { LanguageField } from './LanguageField'
import { LevelPicker } from './LevelPicker'
import { NameField } from './NameField'
import { normalizeFields, resolveLevelFields } from './profileFields'
import { SegmentedControl } from './SegmentedControl'
import { SwitchRow } from './SwitchRow'
import { ValueChips } from './ValueChips'
import { VoiceFields } from './VoiceFields'

const PRONOUNS = ['she', 'he', 'they']

/** Every field of a profile that has a default. */
export const SettingsCards = ({ profileDefaults, isNew = false }) => {
  const { t } = useTranslation()
  const { setValue } = useFormContext()
  const formFields = useWatch()
  const fields = { ...normalizeFields(formFields), ...resolveLevelFields(formFields, profileDefaults) }

  const changeFields = (changes) => {
    Object.entries(changes).forEach(([name, value]) => setValue(name, value, { shouldDirty: true }))
  }

  const renderSwitch = (name) => (
    <SwitchRow title={t(`profileForm.${name}`)} hint={t(`profileForm.${name}Hint`)} value={fields[name]} onChange={(value) => changeFields({ [name]: value })} />
  )

  return (
    <>
      <Card style={styles.card}>
        <LevelPicker {...fields} onChange={(lexile) => changeFields({ lexile })} />
        <Text variant='footnote' color={colors.textSecondary}>{t('profileForm.levelNote')}</Text>
      </Card>
      <Card style={styles.card}>
        <ValueChips values={fields.values} onChange={(values) => changeFields({ values })} />
      </Card>
      <Card style={styles.card}>
        <FontFields fields={fields} onChange={changeFields} />
      </Card>
      <Card style={styles.card}>
        <SectionHeading title={t('profileForm.storiesHeading')} />
        <LanguageField fields={fields} onChange={changeFields} needsLevelConfirmation={!isNew} />
        <NameField name='heroName' label={t('profileForm.heroName')} placeholder={fields.name} />
        <SegmentedControl
          label={t('profileForm.heroPronoun')}
          isLabelVisible
          options={PRONOUNS.map((value) => ({ value, label: t(`profileForm.pronouns.${value}`) }))}
          value={fields.heroPronoun}
          onChange={(heroPronoun) => changeFields({ heroPronoun })}
        />
        <VoiceFields fields={fields} onChange={changeFields} />
        {renderSwitch('quizzesOn')}
        {renderSwitch('autoLevel')}
        {renderSwitch('passageMode')}
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm }
})
