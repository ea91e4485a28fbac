export { CrashScreen as ErrorBoundary } from '../src/features/shell/screens/CrashScreen';
export { RootLayout as default } from '../src/features/shell/layouts/RootLayout';
