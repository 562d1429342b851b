import { parseJson } from '@/lib/json';
import { BOOKKEEPING_KEYS, readCount, VERSION_KEY } from './instance';
import { Journal } from './journal';
import { isDerived, keyOf } from './keys';
import { currentVersion, migrate } from './migrations';
import type { Root } from './root';

/**
 * Copies a log of an older format into a new generation through the
 * migrations. If that stops part-way, the old one is still whole.
 */
export function upgradeIfOlder(root: Root): void {
  const version = readCount(root.current.forReading('records'), VERSION_KEY);
  if (!version || version === currentVersion()) return;
  const source = new Journal(root.current);
  const target = root.next();
  for (const area of root.current.areas()) {
    for (const key of source.keys(area)) {
      if (BOOKKEEPING_KEYS.includes(key) || isDerived(key)) continue;
      const text = source.get(key) ?? '';
      const value = parseJson(text);
      target
        .forWriting(area)
        .set(
          key,
          value === undefined
            ? text
            : JSON.stringify(migrate('storedValue', version, key, value))
        );
    }
  }
  target.forWriting('records').set(keyOf('stale'), 'true');
  root.switchTo(target);
}
