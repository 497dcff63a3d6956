export { DeleteAccountScreen } from './components/DeleteAccountScreen';
export { EmailScreen } from './components/EmailScreen';
export { PasswordScreen } from './components/PasswordScreen';
export { SupportScreen } from './components/SupportScreen';
