import 'expo-router/entry';
import { registerWidgetTask } from './src/shared/device/home-widgets';

registerWidgetTask();
