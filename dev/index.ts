import 'expo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// Skia must be there before any module that draws with it is evaluated.
void LoadSkiaWeb({ locateFile: file => `/${file}` })
  .then(() => import('./boot'))
  .then(({ boot }) => boot());
