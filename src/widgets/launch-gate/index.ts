export { AppProviders } from './ui/app-providers';
export { LaunchGate } from './ui/launch-gate';
