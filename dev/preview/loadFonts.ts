const fontUrlsByPath = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
  query: '?url',
});

/** Registers each font under its file name, which is its PostScript name, as the phones do. */
export async function loadFonts(): Promise<void> {
  const fontFaces = Object.entries(fontUrlsByPath).map(([path, url]) => {
    const postScriptName = path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length);
    return new FontFace(postScriptName, `url("${url}")`);
  });

  fontFaces.forEach(fontFace => document.fonts.add(fontFace));
  await Promise.all(fontFaces.map(fontFace => fontFace.load()));
}
