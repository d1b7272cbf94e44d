export { default as ErrorBoundary } from '@/components/shell/crash-screen';
export { default } from '@/components/shell/root-layout';
