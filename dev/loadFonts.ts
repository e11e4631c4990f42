import interLatinExtendedUrl from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import interLatinUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

// The system font stacks of react-native-web and Paper name these families. Inter is close to both phones' fonts.
const SYSTEM_FONT_FAMILIES = ['Segoe UI', 'Roboto'];

export async function loadFonts(): Promise<void> {
  const textFonts = SYSTEM_FONT_FAMILIES.flatMap((family) =>
    [interLatinExtendedUrl, interLatinUrl].map((url) => new FontFace(family, `url(${url})`, { weight: '100 900' })),
  );
  const fonts = [...textFonts, new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`)];
  await Promise.all(fonts.map(async (font) => document.fonts.add(await font.load())));
}
