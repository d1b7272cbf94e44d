export { default as DeletedScreen } from './deleted-screen';
export { default as InventoryScreen } from './inventory-screen';
