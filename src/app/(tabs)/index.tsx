export { default } from '@/components/collection/collection-screen';
