export { default as GalleryScreen } from './gallery-screen';
