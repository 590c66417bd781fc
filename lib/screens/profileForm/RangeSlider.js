import { Slider } from '@rneui/themed'
import { View } from 'react-native'

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/**
 * A slider over `range` (`{ min, max, step }`). The wrapper adds the screen reader actions that the library's slider
 * lacks. `allowTouchTrack` stays off: it changes the value when a finger lands on the track to scroll the form.
 */
export const RangeSlider = ({ label, valueText, range: { min, max, step }, value, onChange, onChangeEnd, style }) => {
  // Rounding removes the floating-point error of decimal steps.
  const changeValue = (nextValue) => onChange(Math.min(max, Math.max(min, Number(nextValue.toFixed(2)))))

  const handleAction = ({ nativeEvent }) => {
    changeValue(nativeEvent.actionName === 'increment' ? value + step : value - step)
    onChangeEnd?.()
  }

  return (
    <View
      accessible
      role='slider'
      accessibilityLabel={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAction}
      style={style}
    >
      <Slider aria-hidden minimumValue={min} maximumValue={max} step={step} value={value} onValueChange={changeValue} onSlidingComplete={onChangeEnd} />
    </View>
  )
}
