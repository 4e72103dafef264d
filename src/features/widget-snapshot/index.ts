export { startWidgetSnapshots } from './model/publisher';
