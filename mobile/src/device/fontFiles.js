import light from '@expo-google-fonts/inter/300Light/Inter_300Light.ttf';
import medium from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import bold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import black from '@expo-google-fonts/inter/900Black/Inter_900Black.ttf';
import italic from '@expo-google-fonts/inter/900Black_Italic/Inter_900Black_Italic.ttf';

/** Resolves to what `read(asset)` gives for each face of the exported pictures, by the face's name. */
export async function readFontFiles(read) {
  const assets = Object.entries({ light, medium, bold, black, italic });
  return Object.fromEntries(
    await Promise.all(assets.map(async ([face, asset]) => [face, await read(asset)])),
  );
}
