import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';

const appFontUrls = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
  query: '?url',
});

/** Registers each font under its file name, as the phones do. */
export async function loadFonts(): Promise<void> {
  const urls = [...Object.values(appFontUrls), ioniconsUrl];
  await Promise.all(
    urls.map(async (url) => {
      const family = url.replace(/^.*\/|\.ttf.*$/g, '');
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}
