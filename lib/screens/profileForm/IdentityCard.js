import { useController, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '../../components/Card'
import { Scene } from '../../components/Scene'
import { layout, spacing } from '../../constants/layout'
import { AvatarPicker } from './AvatarPicker'
import { FieldRow } from './FieldRow'
import { NameField } from './NameField'
import { SelectField } from './SelectField'

/** Avatar, name and birth year: all that a new profile needs. */
export const IdentityCard = ({ profileDefaults, isNew = false }) => {
  const { t } = useTranslation()
  const { getValues, setValue } = useFormContext()
  const { field: { value: avatar, onChange: setAvatar } } = useController({ name: 'avatar' })
  const { field: { value: birthYear, onChange: setBirthYear }, fieldState: { error } } = useController({
    name: 'birthYear',
    rules: { required: t('profileForm.birthYearRequired') }
  })
  const yearOptions = profileDefaults.items.map((item) => ({ value: item.birthYear, label: String(item.birthYear) }))

  const renameHero = (name) => {
    if (getValues('heroName') === getValues('name')) setValue('heroName', name, { shouldDirty: true })
  }

  const nameAndYear = (
    <FieldRow>
      <NameField name='name' label={t('profileForm.name')} isRequired onBeforeChange={renameHero} />
      <SelectField
        label={t('profileForm.birthYear')}
        valueLabel={birthYear?.toString()}
        options={yearOptions}
        value={birthYear}
        onSelect={setBirthYear}
        error={error?.message}
        isGrid
      />
    </FieldRow>
  )

  return (
    <Card isPadded={false}>
      {isNew && <Scene crop='banner' height={128} theme='castle' avatar={avatar} spriteId='dragon' />}
      <View style={styles.body}>
        {isNew && nameAndYear}
        <AvatarPicker value={avatar} onChange={setAvatar} isGrid={isNew} />
        {!isNew && nameAndYear}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  body: { padding: layout.cardPadding, gap: spacing.sm }
})
