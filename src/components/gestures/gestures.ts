// These may import only first-screen code: what they shared with the other screens would load with the first.
export { default as SwipeRow } from './swipe-row';
export { default as ZoomStage } from './zoom-stage';
