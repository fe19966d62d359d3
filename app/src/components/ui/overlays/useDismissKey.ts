export { useBackButton as useDismissKey } from '../useBackButton';
