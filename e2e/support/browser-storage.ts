import type { Page } from '@playwright/test';
import { mimeTypeOf } from '@/shared/lib/media-types';

type Item = string | { type: string; base64: string };

/** Writes `items` to one of the app's stores, or reads it when given none. */
function visitStore(
  page: Page,
  database: string,
  store: string,
  items?: Record<string, Item>
) {
  return page.evaluate(
    async ([databaseName, storeName, json]) => {
      const opening = indexedDB.open(databaseName);
      opening.onupgradeneeded = () =>
        opening.result.createObjectStore(storeName);
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const transaction = opening.result.transaction(storeName, 'readwrite');
      const objects = transaction.objectStore(storeName);
      for (const [key, item] of Object.entries<Item>(
        JSON.parse(json ?? '{}')
      )) {
        objects.put(
          typeof item === 'string'
            ? item
            : new Blob(
                [Uint8Array.from(atob(item.base64), (c) => c.charCodeAt(0))],
                { type: item.type }
              ),
          key
        );
      }
      const keys = json ? null : objects.getAllKeys();
      const values = json ? null : objects.getAll();
      await new Promise((resolve) => (transaction.oncomplete = resolve));
      opening.result.close();
      const found: Record<string, string> = {};
      for (const [index, value] of (values?.result ?? []).entries()) {
        let text = typeof value === 'string' ? value : '';
        if (value instanceof Blob) {
          for (const byte of new Uint8Array(await value.arrayBuffer()))
            text += String.fromCharCode(byte);
          text = btoa(text);
        }
        found[String(keys!.result[index])] = text;
      }
      return found;
    },
    [database, store, items && JSON.stringify(items)] as const
  );
}

export const readValues = (page: Page) =>
  visitStore(page, 'weekly-journal', 'values');

export const writeValues = (page: Page, values: Record<string, string>) =>
  visitStore(page, 'weekly-journal', 'values', values);

export async function readFiles(page: Page) {
  const files = await visitStore(page, 'weekly-journal-media', 'files');
  return Object.fromEntries(
    Object.entries(files).map(([path, base64]) => [
      path,
      Buffer.from(base64, 'base64'),
    ])
  );
}

export function writeFiles(page: Page, files: Record<string, Uint8Array>) {
  const items = Object.entries(files).map(([path, bytes]) => [
    path,
    { type: mimeTypeOf(path), base64: Buffer.from(bytes).toString('base64') },
  ]);
  return visitStore(
    page,
    'weekly-journal-media',
    'files',
    Object.fromEntries(items)
  );
}
