import { useState } from 'react'
import { BottomSheet } from '../../components/BottomSheet'
import { OptionList } from '../../components/OptionList'
import { SelectButton } from './SelectButton'

/** A field that opens a sheet of `options`, followed by `children`. */
export const SelectField = ({ label, valueLabel, options, value, onSelect, error, isGrid, children }) => {
  const [isOpen, setIsOpen] = useState(false)

  const selectOption = (selectedValue) => {
    setIsOpen(false)
    onSelect(selectedValue)
  }

  return (
    <>
      <SelectButton label={label} valueLabel={valueLabel} error={error} onPress={() => setIsOpen(true)} />
      <BottomSheet isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <OptionList title={label} options={options} value={value} onSelect={selectOption} isGrid={isGrid} />
        {children}
      </BottomSheet>
    </>
  )
}
