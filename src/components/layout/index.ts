export { Footer } from './Footer';
export { FormScreen } from './FormScreen';
export { Header } from './Header';
export { Refresher } from './Refresher';
export { Screen } from './Screen';
export { ScrollableTabs } from './ScrollableTabs';
export { ScrollContent } from './ScrollContent';
export { UnsavedChangesGuard, useLeaveAfterSave } from './UnsavedChangesGuard';
export { useBottomInset } from './useBottomInset';
