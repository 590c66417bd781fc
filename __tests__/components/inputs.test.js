import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { Button } from '../../lib/components/Button'
import { Chip } from '../../lib/components/Chip'
import { CodeInput } from '../../lib/components/CodeInput'
import { TextField } from '../../lib/components/TextField'
import { renderWithProviders } from '../support'

describe('Button', () => {
  it.each([
    [1, {}],
    [0, { isLoading: true }],
    [0, { disabled: true }]
  ])('calls onPress %i times with %j', async (callCount, props) => {
    const onPress = jest.fn()
    await renderWithProviders(<Button title='Save' onPress={onPress} {...props} />)
    fireEvent.press(screen.getByRole('button', { name: 'Save' }))
    expect(onPress).toHaveBeenCalledTimes(callCount)
  })

  it('keeps its title while loading', async () => {
    await renderWithProviders(<Button title='Save' isLoading />)
    expect(screen.getByRole('button', { busy: true })).toHaveTextContent('Save')
  })
})

describe('Chip', () => {
  it.each([['outline', 'checkbox'], ['solid', 'radio']])('exposes the selected %s variant as a checked %s', async (variant, role) => {
    await renderWithProviders(<Chip label='Kindness' variant={variant} isSelected onPress={jest.fn()} />)
    expect(screen.getByRole(role, { name: 'Kindness' })).toBeChecked()
  })
})

describe('TextField', () => {
  it('announces its error', async () => {
    await renderWithProviders(<TextField label='Name' value='' error='Enter a name.' />)
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.')
  })
})

describe('CodeInput', () => {
  it.each([
    ['a typed digit', '12', '123', '123'],
    ['a deleted digit', '123', '12', '12'],
    ['a seventh digit', '123456', '1234567', '123456'],
    ['spaces and hyphens', '', ' 004-217 ', '004217'],
    ['full-width digits', '', '００４２１７', '004217'],
    ['a pasted sentence with other numbers', '', 'Your 6-digit code is 004217. It lasts 10 minutes.', '004217'],
    ['a code pasted after typed digits', '99', '99004217', '004217'],
    ['a spaced code pasted after typed digits', '99', '99004 217', '004217']
  ])('extracts the code from %s', async (_, value, text, expected) => {
    const onChangeText = jest.fn()
    await renderWithProviders(<CodeInput label='Code' value={value} onChangeText={onChangeText} />)
    fireEvent.changeText(screen.getByLabelText('Code'), text)
    expect(onChangeText).toHaveBeenCalledWith(expected)
  })
})
