export { default } from './NativeModuleTimePicker';
