export { QueryFooter } from './QueryFooter';
export { QueryView } from './QueryView';
export { UnsentMark } from './UnsentMark';
export { useSave } from './useSave';
export { WhenLoaded } from './WhenLoaded';
