export { armLock } from './model/this-lock';
export { LockScreen } from './ui/lock-screen';
export { LockSetting } from './ui/lock-setting';
