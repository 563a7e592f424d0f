export { default } from './NativeModuleDatePicker';
