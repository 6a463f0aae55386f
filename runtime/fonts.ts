import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { loadAsync } from 'expo-font';
import { fonts } from '@/theme/type';

/** Never rejects: weather in the system's typeface is better than none. */
export const loadFonts = (): Promise<void> =>
  loadAsync({
    [fonts.regular]: Figtree_400Regular,
    [fonts.medium]: Figtree_500Medium,
    [fonts.semibold]: Figtree_600SemiBold,
    [fonts.bold]: Figtree_700Bold,
    [fonts.extrabold]: Figtree_800ExtraBold,
  }).catch(console.warn);
