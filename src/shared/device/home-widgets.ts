import { ExtensionStorage } from '@bacons/apple-targets';
import { APP_GROUP, SNAPSHOT_KEY } from '../config/native';
import type { WidgetSnapshot } from './home-widgets.types';

/** iOS draws its widgets in Swift, without the app. */
export function registerWidgetTask(): void {}

export async function publishSnapshot(snapshot: WidgetSnapshot): Promise<void> {
  new ExtensionStorage(APP_GROUP).set(SNAPSHOT_KEY, JSON.stringify(snapshot));
  ExtensionStorage.reloadWidget();
}
