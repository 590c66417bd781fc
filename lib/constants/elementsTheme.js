import { createTheme } from '@rneui/themed'
import { colors } from './colors'
import { layout, radii, spacing } from './layout'
import { fontFamilies, maxFontScales, typography } from './typography'

/**
 * The React Native Elements theme. The wrappers in `components/` add variants and states. They pass styles as
 * arrays, because a style prop of `undefined` or `false` replaces the themed style instead of merging with it.
 */
export const elementsTheme = createTheme({
  mode: 'light',
  lightColors: {
    primary: colors.primary,
    secondary: colors.dark,
    background: colors.surface,
    black: colors.textPrimary,
    grey3: colors.textSecondary,
    grey4: colors.divider,
    success: colors.success,
    error: colors.error,
    disabled: colors.divider,
    divider: colors.divider
  },
  components: {
    Button: {
      android_ripple: null,
      containerStyle: { overflow: 'visible' },
      buttonStyle: { gap: 10, borderRadius: radii.button, paddingVertical: spacing.xxs, paddingHorizontal: spacing.md },
      titleStyle: { flexShrink: 1, paddingVertical: 0 },
      disabledTitleStyle: { color: colors.textSecondary }
    },
    Chip: {
      android_ripple: null,
      containerStyle: { overflow: 'visible', maxWidth: '100%' },
      buttonStyle: { minHeight: layout.touchTarget, gap: 6, borderRadius: radii.pill, paddingVertical: 2, paddingHorizontal: spacing.sm },
      titleProps: { maxFontSizeMultiplier: maxFontScales.control },
      titleStyle: { ...typography.label, flexShrink: 1, fontSize: 16, color: colors.textPrimary },
      disabledTitleStyle: { color: colors.textSecondary }
    },
    Input: {
      renderErrorMessage: false,
      maxFontSizeMultiplier: maxFontScales.body,
      cursorColor: colors.textPrimary,
      containerStyle: { paddingHorizontal: 0 },
      inputContainerStyle: {
        minHeight: 54,
        paddingHorizontal: 14,
        borderWidth: 2,
        borderBottomWidth: 2,
        borderRadius: radii.input,
        borderColor: colors.outline,
        backgroundColor: colors.surface
      },
      // The container's border is the focus indicator.
      inputStyle: { minWidth: 0, minHeight: 50, fontFamily: fontFamilies.regular, fontSize: 17, outlineStyle: 'solid', outlineWidth: 0 },
      leftIconContainerStyle: { paddingRight: 10 },
      rightIconContainerStyle: { height: 'auto', marginVertical: 0, paddingRight: 0, paddingLeft: spacing.xs }
    },
    ListItem: {
      containerStyle: { minHeight: 66, gap: spacing.sm, padding: 0, paddingVertical: 10, backgroundColor: colors.transparent }
    },
    Overlay: {
      pressableProps: { accessible: false, tabIndex: -1 },
      backdropStyle: { backgroundColor: colors.scrim },
      overlayStyle: { padding: 0, backgroundColor: colors.transparent, elevation: 0 }
    },
    Skeleton: {
      accessibilityLabel: undefined,
      skeletonStyle: { backgroundColor: '#ECEFF5' }
    },
    Slider: {
      minimumTrackTintColor: colors.primary,
      maximumTrackTintColor: colors.divider,
      thumbTintColor: colors.surface,
      thumbTouchSize: { width: layout.touchTarget, height: layout.touchTarget },
      trackStyle: { height: 8, borderRadius: 4 },
      thumbStyle: { width: 28, height: 28, borderRadius: 14, borderWidth: 3, borderColor: colors.dark }
    }
  }
})
