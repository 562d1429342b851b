import { readFileSync } from 'node:fs';

/** Skia's own mock, with the real font and a phone's refusal of a bad path. */
export function mockSkia() {
  const mock = jest
    .requireActual('@shopify/react-native-skia/lib/commonjs/mock')
    .Mock(globalThis.CanvasKit);
  const { Skia, Path } = mock;
  const face = readFileSync(
    require.resolve('@expo-google-fonts/instrument-sans/500Medium/InstrumentSans_500Medium.ttf')
  );
  const font = Skia.Font(
    Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(face)),
    12
  );
  return {
    ...mock,
    useFont: () => font,
    Path: function CheckedPath(props) {
      const { path } = props;
      if (typeof path === 'string' && !Skia.Path.MakeFromSVGString(path))
        throw new Error(`Invalid path: ${path}`);
      return <Path {...props} />;
    }
  };
}
