export { default } from '@/components/shell/tabs-layout';
