import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { SelectField } from './SelectField'

const RECENT_YEAR_COUNT = 15

/** Offers the first of `years` (newest first), which cover children, and the rest on request. */
export const BirthYearField = ({ years }) => {
  const { t } = useTranslation()
  const { field: { value, onChange }, fieldState: { error } } = useController({
    name: 'birthYear',
    rules: { required: t('profileForm.birthYearRequired') }
  })
  const [isExpanded, setIsExpanded] = useState(years.indexOf(value) >= RECENT_YEAR_COUNT)
  const visibleYears = isExpanded ? years : years.slice(0, RECENT_YEAR_COUNT)

  return (
    <SelectField
      label={t('profileForm.birthYear')}
      valueLabel={value?.toString()}
      options={visibleYears.map((year) => ({ value: year, label: String(year) }))}
      value={value}
      onSelect={onChange}
      error={error?.message}
      isGrid
    >
      {!isExpanded && <Button variant='text' title={t('profileForm.earlierYears')} onPress={() => setIsExpanded(true)} />}
    </SelectField>
  )
}
