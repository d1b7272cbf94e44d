import { lazyScreen } from '@/components/shell/lazy-screens';

export default lazyScreen('LoanScreen');
