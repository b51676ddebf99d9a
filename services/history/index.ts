export { clearHistory } from './clear';
export { onHistoryChange } from './database';
export { loadEntry } from './entries';
export { onSaveFailure, saveText, saveValue } from './save';
