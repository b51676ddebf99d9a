export { clearHistory } from './clear';
export { onHistoryChange } from './database';
export { loadEntry } from './entries';
export { onSaveFailure, saveText, saveValue } from './save';
export { addTag, deleteEntry, removeTag, setStarred, tagProblem, type TagProblem } from './edits';
export { exportHistory, type ExportFormat } from './export';
export { listEntries, listTags, type HistoryFilter } from './queries';
