import { fontFamilies } from './typography'

/** Font files for expo-font. Each is required alone, because a package's index bundles all of its weights. */
export const fontAssets = {
  [fontFamilies.regular]: require('@expo-google-fonts/fredoka/400Regular/Fredoka_400Regular.ttf'),
  [fontFamilies.medium]: require('@expo-google-fonts/fredoka/500Medium/Fredoka_500Medium.ttf'),
  [fontFamilies.semiBold]: require('@expo-google-fonts/fredoka/600SemiBold/Fredoka_600SemiBold.ttf'),
  [fontFamilies.story]: require('@expo-google-fonts/andika/Andika_400Regular.ttf'),
  [fontFamilies.storyBold]: require('@expo-google-fonts/andika/Andika_700Bold.ttf'),
  [fontFamilies.dyslexic]: require('../../assets/fonts/OpenDyslexic-Regular.otf'),
  [fontFamilies.dyslexicBold]: require('../../assets/fonts/OpenDyslexic-Bold.otf')
}
