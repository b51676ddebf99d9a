export { onHistoryChange } from './database';
export { addTag, clearHistory, deleteEntry, removeTag, setStarred, tagProblem } from './edits';
export { loadEntry } from './entries';
export { exportHistory, type ExportFormat } from './export';
export { findInside, listEntries, listTags, type HistoryFilter } from './queries';
export { onSaveFailure, saveText, saveValue } from './save';
